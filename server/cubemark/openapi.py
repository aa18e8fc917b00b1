"""Prints the OpenAPI document: `python -m cubemark.openapi`."""

import json

from cubemark.routes import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
