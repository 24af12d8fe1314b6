// Installs the engine's JSI bindings in Node and exports renderQuanta.
#include <audioapi/AudioAPIModuleInstaller.h>
#include <audioapi/ios/core/IOSAudioPlayer.h>

#include "NodeCallInvoker.h"
#include "NodeRuntime.h"
#include "SynchronousEventRegistry.h"

using namespace host;
using audioapi::RENDER_QUANTUM_SIZE;

// The host has no capture device, so the recorder exists only to satisfy the linker.
audioapi::AudioRecorderHostObject::AudioRecorderHostObject(
    const std::shared_ptr<AudioEventHandlerRegistry> &, Runtime *,
    const std::shared_ptr<facebook::react::CallInvoker> &) {
  throw std::runtime_error("AudioRecorder is unavailable in the Node host");
}
audioapi::AudioRecorderHostObject::~AudioRecorderHostObject() {}

namespace {

std::span<float> getSamples(Runtime &runtime, const Value &arrayBuffer) {
  ArrayBuffer buffer = arrayBuffer.asObject(runtime).getArrayBuffer(runtime);
  return {reinterpret_cast<float *>(buffer.data(runtime)), buffer.size(runtime) / sizeof(float)};
}

/// renderQuanta(left: ArrayBuffer, right: ArrayBuffer, startFrame, quantumCount) pulls the most
/// recently created AudioContext, and delivers its events after each quantum.
void renderQuanta(Runtime &runtime, SynchronousEventRegistry &events, const Value *arguments) {
  auto *player = audioapi::IOSAudioPlayer::latestInstance.load();
  if (player == nullptr) throw std::runtime_error("renderQuanta requires an open AudioContext");

  std::span<float> outputs[] = {getSamples(runtime, arguments[0]),
                                getSamples(runtime, arguments[1])};
  const auto startFrame = static_cast<size_t>(arguments[2].asNumber());
  const auto quantumCount = static_cast<size_t>(arguments[3].asNumber());
  const size_t endFrame = startFrame + quantumCount * RENDER_QUANTUM_SIZE;
  if (endFrame > std::min(outputs[0].size(), outputs[1].size())) {
    throw std::out_of_range("endFrame " + std::to_string(endFrame) + " exceeds the output length");
  }

  for (size_t frame = startFrame; frame < endFrame; frame += RENDER_QUANTUM_SIZE) {
    auto &quantum = player->renderQuantum();
    for (size_t channel = 0; channel < std::size(outputs); channel++) {
      std::ranges::copy(quantum.getChannel(channel)->span(), outputs[channel].begin() + frame);
    }
    events.deliverEvents(runtime);
  }
}

}  // namespace

NAPI_MODULE_INIT() {
  // The runtime and the registry are never deleted: engine threads use them until the process ends.
  auto *runtime = new NodeRuntime(env);
  auto invoker = std::make_shared<NodeCallInvoker>(env, *runtime);
  auto *events = new std::shared_ptr(std::make_shared<SynchronousEventRegistry>(runtime, invoker));
  audioapi::AudioAPIModuleInstaller::injectJSIBindings(runtime, invoker, *events);

  Object moduleExports = runtime->toJsi(exports).asObject(*runtime);
  runtime->defineFunction(
      moduleExports, "renderQuanta",
      [events](Runtime &runtime, const Value &, const Value *arguments, size_t) {
        renderQuanta(runtime, **events, arguments);
        return Value::undefined();
      });
  return exports;
}
