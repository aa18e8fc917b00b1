"""The operations of the OpenAPI document, by operation id."""

from cubemark.routes import create_api

OPENAPI_DOCUMENT = create_api().openapi()
OPERATIONS = {
    operation["operationId"]: {**operation, "method": method.upper(), "path": path}
    for path, operations_by_method in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations_by_method.items()
}
