# Builds the C++ engine of react-native-audio-api as a Node addon. Run by ../buildHost.ts.
# Required variables: PROJECT_DIRECTORY, and NODE_INCLUDE_DIRECTORY (contains node_api.h).
cmake_minimum_required(VERSION 3.20)
project(audio_engine C CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)
set(CMAKE_CXX_VISIBILITY_PRESET hidden)
set(ENGINE_DIRECTORY ${PROJECT_DIRECTORY}/node_modules/react-native-audio-api/common/cpp)
set(REACT_COMMON_DIRECTORY ${PROJECT_DIRECTORY}/node_modules/react-native/ReactCommon)

find_program(CCACHE_PROGRAM ccache)
if(CCACHE_PROGRAM)
  set(CMAKE_C_COMPILER_LAUNCHER ${CMAKE_COMMAND} -E env CCACHE_BASEDIR=${PROJECT_DIRECTORY}
      CCACHE_SLOPPINESS=pch_defines,time_macros ${CCACHE_PROGRAM})
  set(CMAKE_CXX_COMPILER_LAUNCHER ${CMAKE_C_COMPILER_LAUNCHER})
endif()

add_compile_options(-O2 -w)
add_compile_definitions(
  NDEBUG
  NAPI_VERSION=10
  MA_NO_LIBOPUS=1
  MA_NO_LIBVORBIS=1
  RN_AUDIO_API_ENABLE_WORKLETS=0
  RN_AUDIO_API_FFMPEG_DISABLED=1
  RN_AUDIO_API_STATIC_EXTERNAL_LIBS_DISABLED=1)
if(CMAKE_SYSTEM_PROCESSOR MATCHES "x86_64|AMD64")
  add_compile_definitions(HAVE_X86_SSE2=1)
elseif(CMAKE_SYSTEM_PROCESSOR MATCHES "aarch64|arm64")
  add_compile_definitions(HAVE_ARM_NEON_INTRINSICS=1)
endif()

# driver/ provides the header that the engine includes for its output driver.
include_directories(
  driver
  ${ENGINE_DIRECTORY}
  ${REACT_COMMON_DIRECTORY}/jsi
  ${REACT_COMMON_DIRECTORY}/callinvoker
  ${NODE_INCLUDE_DIRECTORY})

file(GLOB_RECURSE ENGINE_SOURCES ${ENGINE_DIRECTORY}/audioapi/*.cpp ${ENGINE_DIRECTORY}/audioapi/*.c)
list(FILTER ENGINE_SOURCES EXCLUDE REGEX "FFmpegDecoding|libopus|libvorbis|AudioRecorderHostObject")

# These sources define conflicting macros and static symbols, so they cannot share a unity file.
set(STANDALONE_SOURCES ${ENGINE_SOURCES})
list(FILTER STANDALONE_SOURCES INCLUDE REGEX
     "\\.c$|Miniaudio|MiniAudio|Concatenator|AudioDecoding|VectorMath")
set(HOST_SOURCES addon.cpp NodeRuntime.cpp NodeHostObjects.cpp)
set_source_files_properties(${STANDALONE_SOURCES} ${HOST_SOURCES}
                            PROPERTIES SKIP_UNITY_BUILD_INCLUSION ON)

add_library(audio_engine MODULE ${HOST_SOURCES} ${ENGINE_SOURCES}
            ${REACT_COMMON_DIRECTORY}/jsi/jsi/jsi.cpp)
target_precompile_headers(audio_engine PRIVATE $<$<COMPILE_LANGUAGE:CXX>:${CMAKE_SOURCE_DIR}/prelude.h>)
set_target_properties(audio_engine PROPERTIES PREFIX "" SUFFIX ".node"
                      UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 16)

find_package(Threads REQUIRED)
target_link_libraries(audio_engine Threads::Threads ${CMAKE_DL_LIBS})
if(APPLE)
  # The Node-API symbols are resolved when Node loads the addon.
  target_link_options(audio_engine PRIVATE -undefined dynamic_lookup)
endif()
