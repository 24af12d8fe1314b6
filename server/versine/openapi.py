"""`python -m versine.openapi` prints the OpenAPI document. It needs no settings."""

import json

from versine.app import create_routes

if __name__ == "__main__":
    print(json.dumps(create_routes().openapi(), indent=2))
