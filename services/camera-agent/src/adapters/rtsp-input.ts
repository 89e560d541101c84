const SOCKET_TIMEOUT_US = 10_000_000;
const ALLOWED_PROTOCOLS = 'pipe,tcp,udp,rtp,srtp,tls,http,https';
/** Options of ffmpeg's RTSP demuxer, which the concat demuxer passes on only from its script. */
const DEMUXER_OPTIONS = new Set([
  '-allowed_media_types',
  '-analyzeduration',
  '-buffer_size',
  '-initial_pause',
  '-listen_timeout',
  '-max_delay',
  '-max_port',
  '-min_port',
  '-probesize',
  '-reorder_queue_size',
  '-rtsp_flags',
  '-rtsp_transport',
  '-timeout',
  '-user_agent',
]);

export interface FfmpegInput {
  /** The input options, ending with `-i` and its value. */
  inputArguments: string[];
  stdinText?: string;
}

function quoteScriptValue(value: string): string {
  return `'${value.replaceAll("'", String.raw`'\''`)}'`;
}

/**
 * Passes `url` in a concat script on standard input. It may hold a password, in its user
 * information or its path, and every local user can read a command line.
 */
export function createRtspInput(url: string, extraArguments: string[]): FfmpegInput {
  const directives = [
    `file ${quoteScriptValue(url)}`,
    'option rtsp_transport tcp',
    `option timeout ${SOCKET_TIMEOUT_US}`,
  ];
  const inputArguments = ['-f', 'concat', '-safe', '0', '-protocol_whitelist', ALLOWED_PROTOCOLS];
  for (const [index, argument] of extraArguments.entries()) {
    const option = extraArguments[index - 1];
    if (DEMUXER_OPTIONS.has(option))
      directives.push(`option ${option.slice(1)} ${quoteScriptValue(argument)}`);
    else if (!DEMUXER_OPTIONS.has(argument)) inputArguments.push(argument);
  }
  return { inputArguments: [...inputArguments, '-i', 'pipe:0'], stdinText: directives.join('\n') };
}
