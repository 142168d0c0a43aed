/** `assetModule` is what Metro's `require` returns; expo-asset turns it into an address. */
export interface SampleFile {
  name: string;
  assetModule: number;
}

/** The three pages of a lease, as photos on a desk. */
export const SAMPLE_PHOTOS: SampleFile[] = [
  { name: 'Residential Lease.jpg', assetModule: require('./files/lease-1.jpg') },
  { name: 'Residential Lease 2.jpg', assetModule: require('./files/lease-2.jpg') },
  { name: 'Residential Lease 3.jpg', assetModule: require('./files/lease-3.jpg') },
];

export const SAMPLE_PDF: SampleFile = {
  name: 'Home Insurance Renewal.pdf',
  assetModule: require('./files/insurance-renewal.pdf'),
};

export const SAMPLE_DOCX: SampleFile = {
  name: 'Office Furniture Quote.docx',
  assetModule: require('./files/furniture-quote.docx'),
};
