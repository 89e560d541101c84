#!/bin/sh
# Starts Node with the options of the server and the command line. Usage: sh run-node.sh <script>...

# With one arena and fixed thresholds, glibc gives each frame the memory of the previous one,
# instead of mapping new pages or keeping a copy for every thread. Other systems ignore these.
export MALLOC_ARENA_MAX=1 MALLOC_MMAP_THRESHOLD_=33554432 MALLOC_TRIM_THRESHOLD_=67108864

# --initial-old-space-size  A decoded frame fits below the limit that starts a full collection.
# --retain-maps-for-n-gc    Object shapes, and the code optimized for them, survive between frames.
# --single-threaded-gc      The heaps are so small that helper threads cost more than they save.
exec node --initial-old-space-size=48 --retain-maps-for-n-gc=1000 --single-threaded-gc "$@"
