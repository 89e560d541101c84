#!/bin/sh
# Starts Node with the options of the server and the command line. Usage: sh run-node.sh <script>...

# With one arena and fixed thresholds, glibc gives each frame the memory of the previous one,
# instead of mapping new pages or keeping a copy for every thread. Other systems ignore these.
export MALLOC_ARENA_MAX=1 MALLOC_MMAP_THRESHOLD_=33554432 MALLOC_TRIM_THRESHOLD_=67108864
# A frame above that threshold, from 11 megapixels, is mapped in huge pages with few page faults.
export GLIBC_TUNABLES="glibc.malloc.hugetlb=1${GLIBC_TUNABLES:+:$GLIBC_TUNABLES}"

# --initial-old-space-size
#     A decoded frame fits below the limit that starts a full collection.
# --max-semi-space-size
#     Holds about one frame's objects. A larger one keeps dead upload buffers for longer.
# --no-allocation-site-pretenuring
#     Those objects die young. Each full collection would discard the closures' optimized code.
# --retain-maps-for-n-gc
#     Object shapes, and the code optimized for them, survive between frames.
# --single-threaded-gc
#     The heaps are so small that helper threads cost more than they save.
# --max-inlined-bytecode-size-cumulative
#     A third of the default compiles in less time and memory, and the code runs about as fast.
exec node --initial-old-space-size=48 --max-semi-space-size=8 --no-allocation-site-pretenuring \
  --retain-maps-for-n-gc=1000 --single-threaded-gc --max-inlined-bytecode-size-cumulative=300 "$@"
