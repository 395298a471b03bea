export interface Paper {
  /** Also the name of its PDF. */
  title: string;
  /** A whole document that needs no other file. */
  html: string;
  landscape: boolean;
}

export interface Printer {
  /** Opens the system's print dialog. Closing that unused is no failure. */
  print(paper: Paper): Promise<void>;
  /** Absent in a browser, whose print dialog saves a PDF itself. */
  toPdf?(paper: Paper): Promise<Uint8Array>;
}
