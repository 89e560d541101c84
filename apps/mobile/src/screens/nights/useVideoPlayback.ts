import { useState, type RefObject } from 'react';
import type { ReactVideoProps, VideoRef } from 'react-native-video';
import { useIsScreenActive } from '../../hooks/useIsScreenActive.ts';

const PROGRESS_INTERVAL_MS = 100;
/** iOS otherwise seeks to within 100 ms, which is several frames. */
const SEEK_TOLERANCE_MS = 0;

export interface VideoPlayback {
  /** False until the first play or seek. */
  hasStarted: boolean;
  isPlaying: boolean;
  isLoaded: boolean;
  hasFailed: boolean;
  positionS: number;
  durationS: number;
  videoProps: ReactVideoProps;
  togglePlaying(): void;
  /** Pauses at `positionS`. */
  seekTo(positionS: number): void;
}

/** The state of the video behind `videoRef`. A changed `url` continues at the same position. */
export function useVideoPlayback(
  videoRef: RefObject<VideoRef | null>,
  url: string | null,
  onProgress?: (positionS: number) => void,
): VideoPlayback {
  const isScreenActive = useIsScreenActive();
  const [mode, setMode] = useState<'unstarted' | 'playing' | 'paused' | 'ended'>('unstarted');
  const [loaded, setLoaded] = useState({ url: '', durationS: 0 });
  const [failedUrl, setFailedUrl] = useState<string>();
  const [positionS, setPositionS] = useState(0);
  const isLoaded = loaded.url === url;
  const isPlaying = mode === 'playing';

  const moveVideo = (targetS: number): void => {
    setPositionS(targetS);
    if (isLoaded) videoRef.current?.seek(targetS, SEEK_TOLERANCE_MS);
  };
  const reportProgress = (currentS: number): void => {
    setPositionS(currentS);
    onProgress?.(currentS);
  };

  return {
    hasStarted: mode !== 'unstarted',
    isPlaying,
    isLoaded,
    hasFailed: failedUrl === url,
    positionS,
    durationS: loaded.durationS,
    togglePlaying() {
      if (mode === 'ended') moveVideo(0);
      setFailedUrl(undefined);
      setMode(isPlaying ? 'paused' : 'playing');
    },
    seekTo(targetS) {
      setMode('paused');
      moveVideo(targetS);
    },
    videoProps: {
      paused: !isPlaying || !isLoaded || !isScreenActive,
      progressUpdateInterval: PROGRESS_INTERVAL_MS,
      onLoad({ duration }) {
        setLoaded({ url: url ?? '', durationS: duration });
        if (!isLoaded && positionS > 0) videoRef.current?.seek(positionS, SEEK_TOLERANCE_MS);
      },
      onProgress({ currentTime }) {
        if (isLoaded) reportProgress(currentTime);
      },
      onEnd() {
        setMode('ended');
        reportProgress(loaded.durationS);
      },
      onError() {
        setFailedUrl(url ?? undefined);
        setLoaded({ url: '', durationS: 0 });
        if (isPlaying) setMode('paused');
      },
    },
  };
}
