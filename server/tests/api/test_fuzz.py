"""Sends each operation of openapi.json conforming and mutated requests."""

import json
from pathlib import Path
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from app.schemas.errors import ErrorBody
from tests.support.office import build_docx

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
OPERATIONS = {
    operation["operationId"]: (method, path, operation)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
# Few ids, so that requests meet the jobs of earlier ones.
UUIDS = [f"00000000-0000-4000-8000-{index:012}" for index in range(20)]
ARBITRARY_VALUES = st.sampled_from(
    [None, True, -1, 2**31, 10**30, 1.5, float("nan"), "", "\x00", "\ud800", "<g1>", [], [[]], {}]
)


def generate_conforming(schema):
    if "$ref" in schema:
        return generate_conforming(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    if "anyOf" in schema:
        return st.one_of(map(generate_conforming, schema["anyOf"]))
    if "enum" in schema or "const" in schema:
        return st.sampled_from(schema.get("enum") or [schema["const"]])
    match schema["type"]:
        case "object":
            fields = {
                name: generate_conforming(item) for name, item in schema["properties"].items()
            }
            required = {name: fields.pop(name) for name in schema["required"]}
            return st.fixed_dictionaries(required, optional=fields)
        case "array":
            items = generate_conforming(schema["items"])
            return st.lists(items, min_size=schema.get("minItems", 0), max_size=3)
        case "integer":
            return st.integers(schema.get("minimum"), schema.get("maximum"))
        case "string":
            return generate_string(schema)
    return st.none()


def generate_string(schema):
    if schema.get("format") == "uuid":
        return st.sampled_from(UUIDS)
    if schema.get("format") == "binary":
        return st.binary() | st.just(build_docx("Text"))
    if "pattern" in schema:
        return st.from_regex(schema["pattern"], fullmatch=True)
    return st.text(min_size=schema.get("minLength", 0), max_size=40)


def mutate_value(data, value):
    """Replace one node of the JSON `value` by an arbitrary one."""
    keys = list(value) if isinstance(value, dict) else []
    if isinstance(value, list):
        keys = list(range(len(value)))
    if not keys or data.draw(st.integers(0, 4)) == 4:
        return data.draw(ARBITRARY_VALUES)
    key = data.draw(st.sampled_from(keys))
    value[key] = mutate_value(data, value[key])
    return value


def draw_request(data, path, operation):
    def draw_value(schema):
        value = data.draw(generate_conforming(schema))
        return mutate_value(data, value) if data.draw(st.integers(0, 3)) == 3 else value

    query = []
    for parameter in operation.get("parameters", []):
        value = draw_value(parameter["schema"])
        text = quote(str(value), safe="", errors="surrogatepass") or "-"
        if parameter["in"] == "path":
            path = path.replace(f"{{{parameter['name']}}}", text)
        elif value is not None:
            query.append(f"{parameter['name']}={text}")

    options = {}
    for media_type, media in operation.get("requestBody", {}).get("content", {}).items():
        body = draw_value(media["schema"])
        content = body if isinstance(body, bytes) else json.dumps(body).encode()
        options = {"content": content, "headers": {"Content-Type": media_type}}
    return f"{path}?{'&'.join(query)}", options


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_every_response_is_documented_and_none_is_a_server_error(start_server, operation_id):
    method, path, operation = OPERATIONS[operation_id]
    device = start_server(libreoffice_path="true").register_pro_device()

    @settings(max_examples=60, derandomize=True, deadline=None, suppress_health_check=HealthCheck)
    @given(st.data())
    def check_response(data):
        url, options = draw_request(data, path, operation)
        response = device.send_request(method, url, **options)
        assert response.status_code < 500
        description = operation["responses"][str(response.status_code)]["description"]
        if not response.is_success:
            assert ErrorBody.model_validate(response.json()).code in description

    check_response()


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe\x00", b"[" * 100_000, b"1" * 10_000],
    ids=["truncated", "not UTF-8", "deeply nested", "huge number"],
)
def test_malformed_json_is_an_invalid_request(device, content):
    headers = {"Content-Type": "application/json"}
    response = device.send_request("POST", "/v1/jobs", headers, content=content)
    assert response.json()["code"] == "invalid_request"
