FROM python:3.12-slim-bookworm

# LibreOffice serves /v1/convert. The fonts match the metrics of Office's and cover every script.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends \
        libreoffice-calc libreoffice-impress libreoffice-writer \
        fonts-crosextra-caladea fonts-crosextra-carlito fonts-liberation fonts-noto-cjk fonts-noto-core \
    && rm -rf /var/lib/apt/lists/*

WORKDIR /srv/twinleaf
COPY pyproject.toml requirements.lock ./
# The lock file pins the versions; pyproject.toml leaves out the test tools.
RUN python -c "import tomllib; print(*tomllib.load(open('pyproject.toml', 'rb'))['project']['dependencies'], sep='\n')" \
    | pip install --no-cache-dir --constraint requirements.lock --requirement /dev/stdin
COPY alembic alembic
COPY app app

ENV PYTHONUNBUFFERED=1
USER nobody
EXPOSE 8000
CMD ["uvicorn", "--factory", "app.main:create_production_app", "--host", "0.0.0.0", "--no-access-log", "--timeout-graceful-shutdown", "10"]
