#pragma once

#include <ReactCommon/CallInvoker.h>

#include "NodeRuntime.h"

namespace host {

/// Runs tasks from the engine's worker threads on Node's event loop, without keeping it alive.
class NodeCallInvoker final : public facebook::react::CallInvoker {
 public:
  using Task = facebook::react::CallFunc;

  NodeCallInvoker(napi_env env, NodeRuntime &runtime) : runtime_(runtime) {
    napi_value name;
    napi_create_string_utf8(env, "audioEngine", NAPI_AUTO_LENGTH, &name);
    napi_create_threadsafe_function(
        env, nullptr, nullptr, name, 0, 1, nullptr, nullptr, &runtime, runTask, &queue_);
    napi_unref_threadsafe_function(env, queue_);
  }

  void invokeAsync(Task &&task) noexcept override {
    napi_call_threadsafe_function(queue_, new Task(std::move(task)), napi_tsfn_nonblocking);
  }

  void invokeSync(Task &&task) override { task(runtime_); }

 private:
  static void runTask(napi_env env, napi_value, void *runtime, void *data) {
    std::unique_ptr<Task> task(static_cast<Task *>(data));
    // env is null while Node is exiting.
    if (env != nullptr) (*task)(*static_cast<NodeRuntime *>(runtime));
  }

  NodeRuntime &runtime_;
  napi_threadsafe_function queue_;
};

}  // namespace host
