"""A stand-in for the Play Developer API, written from its reference. Unverified against Google."""

import json
from dataclasses import dataclass, field
from typing import Annotated

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from fastapi import APIRouter, Depends, FastAPI, Form, Header, HTTPException
from jose import jwt

PACKAGE_NAME = "app.versine.mobile"
ACCESS_TOKEN = "test-access-token"
ACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
VOIDED_PAGE_SIZE = 2


@dataclass
class PlayState:
    purchases: dict = field(default_factory=dict)
    voided_tokens: list = field(default_factory=list)
    failure_status: int | None = None
    acknowledgement_failure_status: int | None = None

    def add_purchase(self, token, product_id, state="PURCHASED", refundable_quantity=1):
        offer_details = {"quantity": 1, "refundableQuantity": refundable_quantity}
        self.purchases[token] = {
            "kind": "androidpublisher#productPurchaseV2",
            "productLineItem": [{"productId": product_id, "productOfferDetails": offer_details}],
            "purchaseStateContext": {"purchaseState": state},
            "orderId": "GPA.1234-5678-9012-34567",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        }

    def is_acknowledged(self, token):
        return self.purchases[token]["acknowledgementState"] == ACKNOWLEDGED


def create_play_app():
    """Serves the PlayState in `app.state.play`."""
    app = FastAPI()
    app.state.key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    @app.post("/token")
    def issue_access_token(assertion: Annotated[str, Form()]):
        claims = jwt.decode(assertion, app.state.key.public_key(), options={"verify_aud": False})
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return {"access_token": ACCESS_TOKEN, "expires_in": 3600, "token_type": "Bearer"}

    def check_request(package_name: str, authorization: Annotated[str, Header()]):
        if authorization != f"Bearer {ACCESS_TOKEN}":
            raise HTTPException(401)
        if package_name != PACKAGE_NAME:
            raise HTTPException(400, "The purchase token does not match the package name.")
        if app.state.play.failure_status:
            raise HTTPException(app.state.play.failure_status)

    router = APIRouter(
        prefix="/androidpublisher/v3/applications/{package_name}/purchases",
        dependencies=[Depends(check_request)],
    )

    @router.get("/productsv2/tokens/{token}")
    def get_purchase(token: str):
        if token not in app.state.play.purchases:
            raise HTTPException(404)
        return app.state.play.purchases[token]

    @router.post("/products/{product_id}/tokens/{token}:acknowledge", status_code=204)
    def acknowledge_purchase(product_id: str, token: str):
        purchase = get_purchase(token)
        if app.state.play.acknowledgement_failure_status:
            raise HTTPException(app.state.play.acknowledgement_failure_status)
        if purchase["productLineItem"][0]["productId"] != product_id:
            raise HTTPException(400)
        purchase["acknowledgementState"] = ACKNOWLEDGED

    @router.get("/voidedpurchases")
    def list_voided_purchases(token: int = 0):
        voided_tokens = app.state.play.voided_tokens
        end = token + VOIDED_PAGE_SIZE
        page = {}
        if voided_tokens:
            page["voidedPurchases"] = [
                {"purchaseToken": voided_token, "voidedTimeMillis": "1772396100000"}
                for voided_token in voided_tokens[token:end]
            ]
        if end < len(voided_tokens):
            page["tokenPagination"] = {"nextPageToken": str(end)}
        return page

    app.include_router(router)
    return app


def write_service_account_file(path, app, base_url):
    private_key = app.state.key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    account = {
        "type": "service_account",
        "client_email": "server@example.com",
        "private_key": private_key.decode(),
        "token_uri": f"{base_url}/token",
    }
    path.write_text(json.dumps(account))
