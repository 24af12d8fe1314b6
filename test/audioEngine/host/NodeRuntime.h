#pragma once

#include <jsi/jsi.h>
#include <node_api.h>

#include <mutex>
#include <optional>
#include <vector>

namespace host {

using namespace facebook::jsi;

#define UNSUPPORTED \
  override { throw JSINativeException(std::string("NodeRuntime does not implement ") + __func__); }

/// The part of jsi::Runtime that the audio engine uses, implemented over Node-API.
class NodeRuntime final : public Runtime {
 public:
  explicit NodeRuntime(napi_env env) : env_(env) {}

  Value toJsi(napi_value value);
  void defineFunction(Object &object, const char *name, HostFunctionType function);

  // Values: NodeRuntime.cpp
  PointerValue *cloneSymbol(const PointerValue *pointer) override;
  PointerValue *cloneBigInt(const PointerValue *pointer) override;
  PointerValue *cloneString(const PointerValue *pointer) override;
  PointerValue *cloneObject(const PointerValue *pointer) override;
  PointerValue *clonePropNameID(const PointerValue *pointer) override;
  bool strictEquals(const Symbol &first, const Symbol &second) const override;
  bool strictEquals(const BigInt &first, const BigInt &second) const override;
  bool strictEquals(const String &first, const String &second) const override;
  bool strictEquals(const Object &first, const Object &second) const override;
  Value getProperty(const Object &object, const PropNameID &key) override;
  bool hasProperty(const Object &object, const PropNameID &key) override;
  void setPropertyValue(const Object &object, const PropNameID &key, const Value &value) override;
  Value getProperty(const Object &object, const String &key) override;
  bool hasProperty(const Object &object, const String &key) override;
  void setPropertyValue(const Object &object, const String &key, const Value &value) override;
  PropNameID createPropNameIDFromAscii(const char *text, size_t length) override;
  PropNameID createPropNameIDFromUtf8(const uint8_t *text, size_t length) override;
  std::string utf8(const PropNameID &text) override;
  String createStringFromAscii(const char *text, size_t length) override;
  String createStringFromUtf8(const uint8_t *text, size_t length) override;
  std::string utf8(const String &text) override;
  PropNameID createPropNameIDFromString(const String &text) override;
  bool compare(const PropNameID &first, const PropNameID &second) override;
  Object global() override;
  Object createObject() override;
  bool isArray(const Object &object) const override;
  bool isArrayBuffer(const Object &object) const override;
  bool isFunction(const Object &object) const override;
  bool instanceOf(const Object &object, const Function &constructor) override;
  Array getPropertyNames(const Object &object) override;
  Array createArray(size_t length) override;
  size_t size(const Array &array) override;
  Value getValueAtIndex(const Array &array, size_t index) override;
  void setValueAtIndexImpl(const Array &array, size_t index, const Value &value) override;
  size_t size(const ArrayBuffer &buffer) override;
  uint8_t *data(const ArrayBuffer &buffer) override;
  ArrayBuffer createArrayBuffer(std::shared_ptr<MutableBuffer> buffer) override;
  Value call(
      const Function &function, const Value &receiver, const Value *arguments, size_t count) override;
  Value callAsConstructor(const Function &function, const Value *arguments, size_t count) override;

  // Host functions and host objects: NodeHostObjects.cpp
  Function createFunctionFromHostFunction(
      const PropNameID &name, unsigned int parameterCount, HostFunctionType function) override;
  Object createObject(std::shared_ptr<HostObject> hostObject) override;
  bool isHostObject(const Object &object) const override;
  std::shared_ptr<HostObject> getHostObject(const Object &object) override;
  void setExternalMemoryPressure(const Object &object, size_t byteCount) override;

  std::string description() override { return "NodeRuntime"; }
  bool isInspectable() override { return false; }
  bool isHostFunction(const Function &) const override { return false; }
  bool hasNativeState(const Object &) override { return false; }

  Value evaluateJavaScript(const std::shared_ptr<const Buffer> &, const std::string &) UNSUPPORTED;
  std::shared_ptr<const PreparedJavaScript> prepareJavaScript(
      const std::shared_ptr<const Buffer> &, std::string) UNSUPPORTED;
  Value evaluatePreparedJavaScript(const std::shared_ptr<const PreparedJavaScript> &) UNSUPPORTED;
  void queueMicrotask(const Function &) UNSUPPORTED;
  bool drainMicrotasks(int) UNSUPPORTED;
  PropNameID createPropNameIDFromSymbol(const Symbol &) UNSUPPORTED;
  std::string symbolToString(const Symbol &) UNSUPPORTED;
  BigInt createBigIntFromInt64(int64_t) UNSUPPORTED;
  BigInt createBigIntFromUint64(uint64_t) UNSUPPORTED;
  bool bigintIsInt64(const BigInt &) UNSUPPORTED;
  bool bigintIsUint64(const BigInt &) UNSUPPORTED;
  uint64_t truncate(const BigInt &) UNSUPPORTED;
  String bigintToString(const BigInt &, int) UNSUPPORTED;
  HostFunctionType &getHostFunction(const Function &) UNSUPPORTED;
  std::shared_ptr<NativeState> getNativeState(const Object &) UNSUPPORTED;
  void setNativeState(const Object &, std::shared_ptr<NativeState>) UNSUPPORTED;
  WeakObject createWeakObject(const Object &) UNSUPPORTED;
  Value lockWeakObject(const WeakObject &) UNSUPPORTED;

 private:
  /// A strong reference. Engine threads can release one, so deletion waits for the main thread.
  struct Reference final : PointerValue {
    Reference(NodeRuntime &runtime, napi_value value) : runtime(runtime) {
      napi_create_reference(runtime.env_, value, 1, &handle);
    }
    void invalidate() noexcept override {
      {
        std::scoped_lock lock(runtime.releaseMutex_);
        runtime.releasedReferences_.push_back(handle);
      }
      delete this;
    }
    NodeRuntime &runtime;
    napi_ref handle;
  };

  /// Calls a Node-API function whose last parameter receives the result.
  template <typename Result = napi_value, typename Callee, typename... Arguments>
  Result callApi(Callee callee, Arguments... arguments) const {
    Result result{};
    const_cast<NodeRuntime *>(this)->checkStatus(callee(env_, arguments..., &result));
    return result;
  }

  template <typename Type>
  Type wrapValue(napi_value value) {
    return make<Type>(new Reference(*this, value));
  }

  template <typename Type>
  Type createText(const void *text, size_t length) {
    return wrapValue<Type>(
        callApi(napi_create_string_utf8, static_cast<const char *>(text), length));
  }

  /// A Node-API finalizer that deletes its hint.
  template <typename Type>
  static void deleteOwner(napi_env, void *, void *owner) {
    delete static_cast<Type *>(owner);
  }

  static napi_value invokeHostFunction(napi_env env, napi_callback_info info);

  void checkStatus(napi_status status);
  void deleteReleasedReferences();
  Object createProxyHandler();
  napi_valuetype getType(napi_value value) const;
  napi_value toNode(const PointerValue *pointer) const;
  napi_value toNode(const Pointer &pointer) const;
  napi_value toNode(const Value &value) const;
  std::string readString(napi_value value);
  std::vector<napi_value> convertArguments(const Value *arguments, size_t count);

  napi_env env_;
  std::optional<Object> proxyHandler_;
  std::mutex releaseMutex_;
  std::vector<napi_ref> releasedReferences_;
};

#undef UNSUPPORTED

}  // namespace host
