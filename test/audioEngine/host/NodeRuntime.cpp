#include "NodeRuntime.h"

namespace host {

void NodeRuntime::checkStatus(napi_status status) {
  if (status == napi_ok) return;
  bool isExceptionPending;
  napi_is_exception_pending(env_, &isExceptionPending);
  if (!isExceptionPending) {
    throw JSINativeException("Node-API call failed with status " + std::to_string(status));
  }
  napi_value error;
  napi_get_and_clear_last_exception(env_, &error);
  throw JSError(*this, toJsi(error));
}

void NodeRuntime::deleteReleasedReferences() {
  std::scoped_lock lock(releaseMutex_);
  for (auto handle : releasedReferences_) napi_delete_reference(env_, handle);
  releasedReferences_.clear();
}

napi_valuetype NodeRuntime::getType(napi_value value) const {
  return callApi<napi_valuetype>(napi_typeof, value);
}

napi_value NodeRuntime::toNode(const PointerValue *pointer) const {
  return callApi(napi_get_reference_value, static_cast<const Reference *>(pointer)->handle);
}

napi_value NodeRuntime::toNode(const Pointer &pointer) const {
  return toNode(getPointerValue(pointer));
}

napi_value NodeRuntime::toNode(const Value &value) const {
  if (value.isUndefined()) return callApi(napi_get_undefined);
  if (value.isNull()) return callApi(napi_get_null);
  if (value.isBool()) return callApi(napi_get_boolean, value.getBool());
  if (value.isNumber()) return callApi(napi_create_double, value.getNumber());
  return toNode(getPointerValue(value));
}

Value NodeRuntime::toJsi(napi_value value) {
  switch (getType(value)) {
    case napi_undefined: return Value::undefined();
    case napi_null: return Value::null();
    case napi_boolean: return Value(callApi<bool>(napi_get_value_bool, value));
    case napi_number: return Value(callApi<double>(napi_get_value_double, value));
    case napi_string: return wrapValue<String>(value);
    case napi_symbol: return wrapValue<Symbol>(value);
    case napi_bigint: return wrapValue<BigInt>(value);
    default: return wrapValue<Object>(value);
  }
}

std::string NodeRuntime::readString(napi_value value) {
  std::string text(callApi<size_t>(napi_get_value_string_utf8, value, nullptr, 0), '\0');
  callApi<size_t>(napi_get_value_string_utf8, value, text.data(), text.size() + 1);
  return text;
}

std::vector<napi_value> NodeRuntime::convertArguments(const Value *arguments, size_t count) {
  std::vector<napi_value> nodeArguments;
  for (size_t index = 0; index < count; index++) nodeArguments.push_back(toNode(arguments[index]));
  return nodeArguments;
}

NodeRuntime::PointerValue *NodeRuntime::cloneSymbol(const PointerValue *pointer) {
  return new Reference(*this, toNode(pointer));
}

NodeRuntime::PointerValue *NodeRuntime::cloneBigInt(const PointerValue *pointer) {
  return new Reference(*this, toNode(pointer));
}

NodeRuntime::PointerValue *NodeRuntime::cloneString(const PointerValue *pointer) {
  return new Reference(*this, toNode(pointer));
}

NodeRuntime::PointerValue *NodeRuntime::cloneObject(const PointerValue *pointer) {
  return new Reference(*this, toNode(pointer));
}

NodeRuntime::PointerValue *NodeRuntime::clonePropNameID(const PointerValue *pointer) {
  return new Reference(*this, toNode(pointer));
}

bool NodeRuntime::strictEquals(const Symbol &first, const Symbol &second) const {
  return callApi<bool>(napi_strict_equals, toNode(first), toNode(second));
}

bool NodeRuntime::strictEquals(const BigInt &first, const BigInt &second) const {
  return callApi<bool>(napi_strict_equals, toNode(first), toNode(second));
}

bool NodeRuntime::strictEquals(const String &first, const String &second) const {
  return callApi<bool>(napi_strict_equals, toNode(first), toNode(second));
}

bool NodeRuntime::strictEquals(const Object &first, const Object &second) const {
  return callApi<bool>(napi_strict_equals, toNode(first), toNode(second));
}

Value NodeRuntime::getProperty(const Object &object, const PropNameID &key) {
  return toJsi(callApi(napi_get_property, toNode(object), toNode(key)));
}

bool NodeRuntime::hasProperty(const Object &object, const PropNameID &key) {
  return callApi<bool>(napi_has_property, toNode(object), toNode(key));
}

void NodeRuntime::setPropertyValue(
    const Object &object, const PropNameID &key, const Value &value) {
  checkStatus(napi_set_property(env_, toNode(object), toNode(key), toNode(value)));
}

Value NodeRuntime::getProperty(const Object &object, const String &key) {
  return toJsi(callApi(napi_get_property, toNode(object), toNode(key)));
}

bool NodeRuntime::hasProperty(const Object &object, const String &key) {
  return callApi<bool>(napi_has_property, toNode(object), toNode(key));
}

void NodeRuntime::setPropertyValue(const Object &object, const String &key, const Value &value) {
  checkStatus(napi_set_property(env_, toNode(object), toNode(key), toNode(value)));
}

PropNameID NodeRuntime::createPropNameIDFromAscii(const char *text, size_t length) {
  return createText<PropNameID>(text, length);
}

PropNameID NodeRuntime::createPropNameIDFromUtf8(const uint8_t *text, size_t length) {
  return createText<PropNameID>(text, length);
}

std::string NodeRuntime::utf8(const PropNameID &text) {
  return readString(toNode(text));
}

String NodeRuntime::createStringFromAscii(const char *text, size_t length) {
  return createText<String>(text, length);
}

String NodeRuntime::createStringFromUtf8(const uint8_t *text, size_t length) {
  return createText<String>(text, length);
}

std::string NodeRuntime::utf8(const String &text) {
  return readString(toNode(text));
}

PropNameID NodeRuntime::createPropNameIDFromString(const String &text) {
  return wrapValue<PropNameID>(toNode(text));
}

bool NodeRuntime::compare(const PropNameID &first, const PropNameID &second) {
  return utf8(first) == utf8(second);
}

Object NodeRuntime::global() {
  return wrapValue<Object>(callApi(napi_get_global));
}

Object NodeRuntime::createObject() {
  return wrapValue<Object>(callApi(napi_create_object));
}

bool NodeRuntime::isArray(const Object &object) const {
  return callApi<bool>(napi_is_array, toNode(object));
}

bool NodeRuntime::isArrayBuffer(const Object &object) const {
  return callApi<bool>(napi_is_arraybuffer, toNode(object));
}

bool NodeRuntime::isFunction(const Object &object) const {
  return getType(toNode(object)) == napi_function;
}

bool NodeRuntime::instanceOf(const Object &object, const Function &constructor) {
  return callApi<bool>(napi_instanceof, toNode(object), toNode(constructor));
}

Array NodeRuntime::getPropertyNames(const Object &object) {
  return wrapValue<Array>(callApi(napi_get_property_names, toNode(object)));
}

Array NodeRuntime::createArray(size_t length) {
  return wrapValue<Array>(callApi(napi_create_array_with_length, length));
}

size_t NodeRuntime::size(const Array &array) {
  return callApi<uint32_t>(napi_get_array_length, toNode(array));
}

Value NodeRuntime::getValueAtIndex(const Array &array, size_t index) {
  return toJsi(callApi(napi_get_element, toNode(array), index));
}

void NodeRuntime::setValueAtIndexImpl(const Array &array, size_t index, const Value &value) {
  checkStatus(napi_set_element(env_, toNode(array), index, toNode(value)));
}

size_t NodeRuntime::size(const ArrayBuffer &buffer) {
  return callApi<size_t>(napi_get_arraybuffer_info, toNode(buffer), nullptr);
}

uint8_t *NodeRuntime::data(const ArrayBuffer &buffer) {
  void *bytes;
  checkStatus(napi_get_arraybuffer_info(env_, toNode(buffer), &bytes, nullptr));
  return static_cast<uint8_t *>(bytes);
}

ArrayBuffer NodeRuntime::createArrayBuffer(std::shared_ptr<MutableBuffer> buffer) {
  return wrapValue<ArrayBuffer>(
      callApi(napi_create_external_arraybuffer, buffer->data(), buffer->size(),
              deleteOwner<std::shared_ptr<MutableBuffer>>, new std::shared_ptr(buffer)));
}

Value NodeRuntime::call(
    const Function &function, const Value &receiver, const Value *arguments, size_t count) {
  return toJsi(callApi(napi_call_function, toNode(receiver), toNode(function), count,
                       convertArguments(arguments, count).data()));
}

Value NodeRuntime::callAsConstructor(
    const Function &function, const Value *arguments, size_t count) {
  return toJsi(callApi(napi_new_instance, toNode(function), count,
                       convertArguments(arguments, count).data()));
}

}  // namespace host
