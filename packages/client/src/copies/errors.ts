const MESSAGES = {
  'not-a-copy':
    'This is not a Sealpost copy. Choose the ZIP file that Sealpost made, or the folder that it was unpacked into.',
  cut: 'This copy is cut short, and its list of contents is lost. The download or the copying probably stopped early. Use another one.',
  damaged: 'This copy’s list of contents is damaged, so nothing in it can be opened. Use another one.',
  'too-large':
    'This holds far more than any Sealpost copy does, so it was not opened. Choose the copy itself.',
  'newer-format': 'This copy was made by a newer Sealpost. Open it with the Open.html that is inside it.',
  'several-copies': 'There is more than one copy here. Choose one ZIP file, or the folder of just one.',
  'unknown-packing':
    'This ZIP has been packed again with a password, or in a way that cannot be read here. Unpack it, and use what comes out.',
  'wrong-kind':
    'This is a sealed copy for one person, not a whole vault. It opens with its slips, in its own Open.html.',
  'wrong-slip':
    'These words open nothing in this copy. The slip may be for another person, or for something that is not in this copy.',
  'item-cut': 'The copy is cut short, and ends before this item does.',
  'item-missing': 'This item’s file is missing from the copy.',
  'item-damaged': 'This item is damaged in the copy.',
};

export type CopyFault = keyof typeof MESSAGES;

/** Its message is written for the user, and names the cause. */
export class CopyError extends Error {
  override readonly name = 'CopyError';
  readonly fault: CopyFault;
  /** The name that the item at fault would be saved under. */
  readonly fileName?: string;

  constructor(fault: CopyFault, cause?: unknown, fileName?: string) {
    super(MESSAGES[fault], { cause });
    this.fault = fault;
    this.fileName = fileName;
  }
}
