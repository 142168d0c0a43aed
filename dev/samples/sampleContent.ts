export type SampleBlock =
  | { kind: 'title' | 'heading' | 'paragraph'; text: string }
  /** The first row is the header. */
  | { kind: 'table'; rows: string[][] };

export interface SampleContent {
  organization: string;
  date: string;
  accentColor: string;
  pages: SampleBlock[][];
}

function createSection(heading: string, paragraph: string): SampleBlock[] {
  return [
    { kind: 'heading', text: heading },
    { kind: 'paragraph', text: paragraph },
  ];
}

export const LEASE: SampleContent = {
  organization: 'Northgate Properties',
  date: '12/03/2024',
  accentColor: '1F3A68',
  pages: [
    [
      { kind: 'title', text: 'Residential Lease' },
      {
        kind: 'paragraph',
        text: 'The landlord lets the flat at 14 Harbour Road to the tenant for 12 months on the terms set out below.',
      },
      {
        kind: 'table',
        rows: [
          ['Item', 'Due', 'Amount'],
          ['Rent', 'Monthly', '1,250.00'],
          ['Deposit', 'On signing', '2,500.00'],
          ['Services', 'Monthly', '85.50'],
        ],
      },
      ...createSection(
        'Payment',
        'The first payment is due on 12/03/2024. Late payments bear interest of 1.5% a month.',
      ),
      ...createSection(
        'Notice',
        'Either party may end this lease with 60 days of written notice. The deposit is returned within 30 days.',
      ),
    ],
    [
      ...createSection(
        'Repairs',
        'The landlord maintains the roof, the heating and the water supply. Urgent faults are repaired within 48 hours.',
      ),
      ...createSection(
        'Use of the flat',
        'The flat is a private home for up to 4 people. Subletting needs the written consent of the landlord.',
      ),
      ...createSection(
        'Access',
        'The landlord may visit on working days after giving 24 hours of notice.',
      ),
    ],
    [
      ...createSection(
        'Moving out',
        'The tenant returns all 3 keys and leaves the flat clean. The meters are read on the last day.',
      ),
      ...createSection(
        'Agreement',
        'Please sign both copies and return one to our office by 28/03/2024.',
      ),
      { kind: 'paragraph', text: 'Yours faithfully,' },
      { kind: 'paragraph', text: 'The Lettings Office' },
    ],
  ],
};

export const INSURANCE_RENEWAL: SampleContent = {
  organization: 'Harbour Mutual Insurance',
  date: '12/02/2024',
  accentColor: '0F5C55',
  pages: [
    [
      { kind: 'title', text: 'Home Insurance Renewal' },
      {
        kind: 'paragraph',
        text: 'Your home insurance is due for renewal. This notice shows what the policy covers for the next 12 months, what it costs and what you need to do. Please read it carefully and keep it with your policy documents.',
      },
      {
        kind: 'table',
        rows: [
          ['Cover', 'Limit', 'Yearly premium'],
          ['Buildings', '350,000.00', '214.80'],
          ['Contents', '45,000.00', '96.40'],
          ['Personal liability', '100,000.00', '31.20'],
          ['Total', '495,000.00', '342.40'],
        ],
      },
      ...createSection(
        'When to pay',
        'The premium of 342.40 is due on 12/03/2024. If you pay by direct debit, we will collect it from the same account as last year, and you do not need to do anything. You can also pay in 4 equal instalments at no extra cost.',
      ),
      ...createSection(
        'What has changed',
        'Damage from storms and floods is now covered in full, including sheds, fences and garden furniture. The excess for water damage rises from 150 to 200. Because you made no claim last year, your discount grows to 15%.',
      ),
      ...createSection(
        'Check your details',
        'Tell us if you have extended your home, started to work from it or bought any single item worth more than 2,000. If the details that we hold are wrong, we may not be able to pay a claim in full.',
      ),
    ],
    [
      ...createSection(
        'How to make a claim',
        'Report any loss or damage within 30 days. Take photos before you clear up, and keep the receipts for emergency repairs. If something was stolen, tell the police first and send us the reference number that they give you. Most claims are settled within 10 working days.',
      ),
      ...createSection(
        'What is not covered',
        'The policy does not cover wear and tear, damage caused by pets, or faults that existed before it began. Cover for theft and leaking pipes stops when your home has been empty for more than 60 days in a row, unless you have told us in advance.',
      ),
      ...createSection(
        'Your right to cancel',
        'You may cancel within 14 days of the renewal date and receive a full refund, provided that you have made no claim. After that, we refund the unused part of the premium, less a fee of 25.00. Your cover ends on the day that we receive your request.',
      ),
      ...createSection(
        'Help in an emergency',
        'Our helpline is open 24 hours a day, every day of the year. If a burst pipe, a broken lock or a failed boiler makes your home unsafe, we send an approved engineer within 4 hours and pay up to 500.00 for the repair. Using this service does not affect your discount.',
      ),
      ...createSection(
        'If you are unhappy',
        'Write to our customer care team and quote your policy number. We reply to every complaint within 5 working days. If we cannot agree after 8 weeks, you can ask an independent ombudsman to review the case free of charge.',
      ),
      { kind: 'paragraph', text: 'Thank you for insuring your home with us.' },
    ],
  ],
};

export const FURNITURE_QUOTE: SampleContent = {
  organization: 'Oakline Workshop',
  date: '12/03/2024',
  accentColor: '7A3E12',
  pages: [
    [
      { kind: 'title', text: 'Office Furniture Quote' },
      {
        kind: 'paragraph',
        text: 'Thank you for your enquiry. The prices below include delivery and assembly, and are valid until 30/04/2024.',
      },
      {
        kind: 'table',
        rows: [
          ['Item', 'Quantity', 'Unit price', 'Amount'],
          ['Oak desk', '6', '420.00', '2,520.00'],
          ['Office chair', '6', '185.50', '1,113.00'],
          ['Bookcase', '2', '240.00', '480.00'],
        ],
      },
      ...createSection(
        'Delivery',
        'We deliver within 15 working days of your order and take away all packaging.',
      ),
      ...createSection(
        'Terms',
        'The total is 4,113.00, of which 30% is due with the order. Every item has a warranty of 5 years.',
      ),
    ],
  ],
};
