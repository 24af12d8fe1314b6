#pragma once

#include <audioapi/events/AudioEventHandlerRegistry.h>

#include "NodeRuntime.h"

namespace host {

/// Holds node events such as onEnded until deliverEvents(), so that a render is deterministic.
/// The engine's own registry passes them through a worker thread.
class SynchronousEventRegistry final : public audioapi::AudioEventHandlerRegistry {
 public:
  using AudioEvent = audioapi::AudioEvent;
  using Payload = audioapi::AudioEventPayload;
  using AudioEventHandlerRegistry::AudioEventHandlerRegistry;

  uint64_t registerHandler(AudioEvent, const std::shared_ptr<Function> &handler) override {
    std::scoped_lock lock(mutex_);
    handlers_[++lastListenerId_] = handler;
    return lastListenerId_;
  }

  void unregisterHandler(AudioEvent, uint64_t listenerId) override {
    std::scoped_lock lock(mutex_);
    handlers_.erase(listenerId);
  }

  bool dispatchEvent(AudioEvent, uint64_t listenerId, Payload &&payload) noexcept override {
    std::scoped_lock lock(mutex_);
    pendingEvents_.emplace_back(listenerId, std::move(payload));
    return true;
  }

  bool dispatchEventFromAudioThread(
      AudioEvent event, uint64_t listenerId, Payload &&payload) noexcept override {
    return dispatchEvent(event, listenerId, std::move(payload));
  }

  void deliverEvents(Runtime &runtime) {
    for (auto &[listenerId, payload] : takePendingEvents()) {
      if (auto handler = findHandler(listenerId)) {
        handler->call(
            runtime, std::visit([&](auto &value) { return value.toJsiObject(runtime); }, payload));
      }
    }
  }

 private:
  using PendingEvents = std::vector<std::pair<uint64_t, Payload>>;

  PendingEvents takePendingEvents() {
    std::scoped_lock lock(mutex_);
    return std::exchange(pendingEvents_, {});
  }

  std::shared_ptr<Function> findHandler(uint64_t listenerId) {
    std::scoped_lock lock(mutex_);
    auto position = handlers_.find(listenerId);
    return position == handlers_.end() ? nullptr : position->second;
  }

  std::mutex mutex_;
  uint64_t lastListenerId_ = 0;
  std::unordered_map<uint64_t, std::shared_ptr<Function>> handlers_;
  PendingEvents pendingEvents_;
};

}  // namespace host
