"""Prints the OpenAPI document: `python -m dev.print_openapi`."""

import json

from app.application import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
