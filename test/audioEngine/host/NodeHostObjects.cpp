#include "NodeRuntime.h"

namespace host {

namespace {

constexpr size_t MAX_ARGUMENT_COUNT = 8;

struct HostFunctionState {
  NodeRuntime &runtime;
  HostFunctionType function;
};

}  // namespace

napi_value NodeRuntime::invokeHostFunction(napi_env env, napi_callback_info info) {
  napi_value nodeArguments[MAX_ARGUMENT_COUNT];
  napi_value receiver;
  size_t count = MAX_ARGUMENT_COUNT;
  void *state;
  napi_get_cb_info(env, info, &count, nodeArguments, &receiver, &state);
  auto &[runtime, function] = *static_cast<HostFunctionState *>(state);
  runtime.deleteReleasedReferences();
  try {
    Value arguments[MAX_ARGUMENT_COUNT];
    count = std::min(count, MAX_ARGUMENT_COUNT);
    for (size_t index = 0; index < count; index++) {
      arguments[index] = runtime.toJsi(nodeArguments[index]);
    }
    return runtime.toNode(function(runtime, runtime.toJsi(receiver), arguments, count));
  } catch (const JSError &error) {
    napi_throw(env, runtime.toNode(error.value()));
  } catch (const std::exception &error) {
    napi_throw_error(env, nullptr, error.what());
  }
  return nullptr;
}

Function NodeRuntime::createFunctionFromHostFunction(
    const PropNameID &name, unsigned int, HostFunctionType function) {
  auto *state = new HostFunctionState{*this, std::move(function)};
  auto nodeFunction = callApi(
      napi_create_function, utf8(name).c_str(), NAPI_AUTO_LENGTH, invokeHostFunction, state);
  checkStatus(napi_add_finalizer(
      env_, nodeFunction, nullptr, deleteOwner<HostFunctionState>, state, nullptr));
  return wrapValue<Function>(nodeFunction);
}

void NodeRuntime::defineFunction(Object &object, const char *name, HostFunctionType function) {
  auto propertyName = PropNameID::forAscii(*this, name);
  object.setProperty(
      *this, propertyName, createFunctionFromHostFunction(propertyName, 0, std::move(function)));
}

Object NodeRuntime::createProxyHandler() {
  auto readProperty = [this](const Value &target, const Value &key) {
    if (!key.isString()) return Value::undefined();
    return getHostObject(target.getObject(*this))->get(*this, wrapValue<PropNameID>(toNode(key)));
  };
  Object handler = createObject();
  defineFunction(handler, "get", [=](Runtime &, const Value &, const Value *arguments, size_t) {
    return readProperty(arguments[0], arguments[1]);
  });
  defineFunction(handler, "has", [=](Runtime &, const Value &, const Value *arguments, size_t) {
    return Value(!readProperty(arguments[0], arguments[1]).isUndefined());
  });
  defineFunction(handler, "set", [this](Runtime &, const Value &, const Value *arguments, size_t) {
    getHostObject(arguments[0].getObject(*this))
        ->set(*this, wrapValue<PropNameID>(toNode(arguments[1])), arguments[2]);
    return Value(true);
  });
  return handler;
}

// A host object is a Proxy. Its target owns the C++ instance; the Proxy has a non-owning pointer.
Object NodeRuntime::createObject(std::shared_ptr<HostObject> hostObject) {
  if (!proxyHandler_) proxyHandler_ = createProxyHandler();
  auto *owner = new std::shared_ptr(std::move(hostObject));
  Object target = createObject();
  checkStatus(napi_wrap(
      env_, toNode(target), owner, deleteOwner<std::shared_ptr<HostObject>>, owner, nullptr));
  Object proxy = global()
                     .getPropertyAsFunction(*this, "Proxy")
                     .callAsConstructor(*this, target, *proxyHandler_)
                     .getObject(*this);
  checkStatus(napi_wrap(env_, toNode(proxy), owner, nullptr, nullptr, nullptr));
  return proxy;
}

bool NodeRuntime::isHostObject(const Object &object) const {
  void *owner;
  return napi_unwrap(env_, toNode(object), &owner) == napi_ok;
}

std::shared_ptr<HostObject> NodeRuntime::getHostObject(const Object &object) {
  return *static_cast<std::shared_ptr<HostObject> *>(callApi<void *>(napi_unwrap, toNode(object)));
}

// V8 has no per-object equivalent. Long renders collect garbage explicitly instead.
void NodeRuntime::setExternalMemoryPressure(const Object &, size_t) {}

}  // namespace host
