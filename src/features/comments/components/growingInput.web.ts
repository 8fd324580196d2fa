// A browser's text area keeps to two rows unless it is told otherwise.
export const GROWING_INPUT = { multiline: true, style: { fieldSizing: 'content', lineHeight: 24 } };
