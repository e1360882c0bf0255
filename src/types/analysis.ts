export type Method = 'worstCase' | 'rss';

export interface Span {
  min: number;
  max: number;
}

/** The result of comparing a span with limits. A margin is negative where it crosses its limit. */
export interface Verdict {
  passes: boolean;
  /** Null if there is no lower limit. */
  lowerMargin: number | null;
  /** Null if there is no upper limit. */
  upperMargin: number | null;
}

export interface MethodResult extends Span, Verdict {
  half: number;
}

export interface StackAnalysis {
  nominalGap: number;
  meanGap: number;
  wcHalf: number;
  wcMin: number;
  wcMax: number;
  wcPass: boolean;
  rssHalf: number;
  rssMin: number;
  rssMax: number;
  rssPass: boolean;
  /** 'worstCase' if the spans are equal. The wider span is the first to cross a limit. */
  widerMethod: Method;
  /** The standard deviation of the gap. */
  sigma: number;
  /** Null if `sigma` is 0. */
  cpk: number | null;
  /** The spans above with their margins, keyed for code that handles either method. */
  results: Record<Method, MethodResult>;
}

export interface RejectRate {
  belowPpm: number;
  abovePpm: number;
}
