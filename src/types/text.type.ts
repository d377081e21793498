/** UTF-16 offsets into a text; `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface TextMatch extends TextSpan {
  text: string;
}
