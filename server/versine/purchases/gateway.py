"""How a request calls Apple or Google: on that store's own threads, with a timeout."""

from collections.abc import Callable
from typing import Annotated, TypeVar

from fastapi import Depends, Request

from versine.purchases.models import Store
from versine.purchases.stores import (
    StoreNotConfiguredError,
    Stores,
    StoreTransaction,
    StoreUnavailableError,
)
from versine.thread_pools import BoundedThreadPool

ResultT = TypeVar("ResultT")


class StoreGateway:
    def __init__(self, stores: Stores) -> None:
        self.stores = stores
        self.thread_pools = {store: BoundedThreadPool(store) for store in Store}

    async def verify_receipt(self, store: Store, receipt: str) -> StoreTransaction:
        verifier = self.stores.get_verifier(store)
        return await self._call_store(store, lambda: verifier.verify_receipt(receipt))

    async def verify_apple_notification(self, signed_payload: str) -> StoreTransaction | None:
        apple = self.stores.apple
        if apple is None:
            raise StoreNotConfiguredError(Store.APPLE)
        return await self._call_store(
            Store.APPLE, lambda: apple.verify_notification(signed_payload)
        )

    async def _call_store(self, store: Store, call: Callable[[], ResultT]) -> ResultT:
        try:
            return await self.thread_pools[store].run_call(call)
        except TimeoutError:
            raise StoreUnavailableError(f"The call to the store {store} timed out") from None


async def get_store_gateway(request: Request) -> StoreGateway:
    gateway: StoreGateway = request.app.state.store_gateway
    return gateway


StoreGatewayDependency = Annotated[StoreGateway, Depends(get_store_gateway)]
