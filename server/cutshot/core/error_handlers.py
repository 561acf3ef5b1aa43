"""Converts exceptions into `{code, message, details}` responses."""

from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from cutshot.core.errors import ApiError, InvalidInputError, UnavailableError
from cutshot.core.schemas import ApiModel

logger = structlog.get_logger()


class ErrorBody(ApiModel):
    code: str
    message: str
    details: dict[str, Any]


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.build_body(), status_code=error.status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(InvalidInputError.from_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail, "details": {}}
        return JSONResponse(body, status_code=error.status_code, headers=error.headers)

    @app.exception_handler(exc.DataError)
    async def handle_data_error(request: Request, error: exc.DataError) -> JSONResponse:
        message = "a value contains a NUL character or is outside the range of its column"
        return build_error_response(InvalidInputError(message))

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(request: Request, error: exc.SQLAlchemyError) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(UnavailableError("the database is unavailable; retry the request"))
