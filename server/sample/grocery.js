// What the sample wholesaler sells, and to whom. Each product is [name, HSN, unit, GST %, price].

export const GOODS = {
  Grains: [
    ['Basmati Rice 5kg', '1006', 'pack', 5, '520.00'],
    ['Sona Masoori Rice, loose', '1006', 'kg', 0, '54.50'],
    ['Wheat Atta 10kg', '1101', 'pack', 5, '385.00'],
    ['Poha 1kg', '1904', 'pack', 5, '48.75'],
    ['Rava 1kg', '1103', 'pack', 5, '44.00'],
    ['Sugar, loose', '1701', 'kg', 5, '40.15'],
  ],
  Pulses: [
    ['Toor Dal, loose', '0713', 'kg', 0, '138.00'],
    ['Moong Dal 1kg', '0713', 'pack', 5, '112.50'],
    ['Chana Dal 1kg', '0713', 'pack', 5, '86.00'],
    ['Besan 500g', '1106', 'pack', 5, '47.25'],
  ],
  Oils: [
    ['Sunflower Oil 1L', '1512', 'pcs', 5, '142.00'],
    ['Groundnut Oil, loose', '1508', 'ltr', 5, '176.40'],
    ['Mustard Oil, loose', '1514', 'ltr', 5, '158.00'],
    ['Cow Ghee 1L', '0405', 'pcs', 5, '590.00'],
  ],
  Spices: [
    ['Turmeric Powder 200g', '0910', 'pack', 5, '46.00'],
    ['Red Chilli Powder 200g', '0904', 'pack', 5, '62.50'],
    ['Cumin Seeds, loose', '0909', 'kg', 5, '342.00'],
    ['Iodised Salt 1kg', '2501', 'pack', 0, '19.50'],
  ],
  Snacks: [
    ['Glucose Biscuits, 48 packs', '1905', 'box', 5, '408.00'],
    ['Assam Tea 250g', '0902', 'pack', 5, '118.00'],
    ['Instant Noodles, 24 packs', '1902', 'box', 5, '276.00'],
    ['Cola 250ml, 24 bottles', '2202', 'box', 40, '312.00'],
  ],
  Household: [
    ['Detergent Powder 1kg', '3402', 'pack', 18, '84.00'],
    ['Dishwash Bar 250g', '3405', 'pcs', 18, '17.80'],
    ['Floor Cleaner 1L', '3402', 'pcs', 18, '128.00'],
    ['Bath Soap, 36 bars', '3401', 'box', 5, '936.00'],
  ],
};

export const BRANDS = ['Annam', 'Ganga', 'Kesar', 'Mayur', 'Nandi', 'Sahyadri', 'Tulsi', 'Utsav'];
export const SHOP_NAMES = [
  'Ganesh',
  'Laxmi',
  'Balaji',
  'Sai',
  'Om',
  'Mahavir',
  'New Bharat',
  'Janata',
];
export const SHOP_KINDS = ['Kirana', 'General Stores', 'Provisions', 'Super Market', 'Traders'];

export const TOWNS = [
  { stateCode: '27', address: 'Laxmi Road\nPune 411030' },
  { stateCode: '27', address: 'Main Bazaar\nSatara 415001' },
  { stateCode: '29', address: 'Raviwar Peth\nBelagavi 590001' },
];

export const BUSINESS = {
  name: 'Sample Wholesale Traders',
  gstin: '27ABCDE1234F1Z0',
  address: 'Shop 14, Market Yard\nGultekdi, Pune 411037',
  invoicePrefix: 'SW',
  bankDetails: 'Sample Bank, Market Yard branch\nAccount 000123456789\nIFSC SAMP0001234',
  upiId: 'sample.wholesale@example',
  terms: 'Payment within 15 days.\nGoods once sold are taken back only if damaged in transit.',
};

export const SAMPLE_CONTACTS = {
  owner: 'owner@example.com',
  staff: 'staff@example.com',
  retailer: 'retailer@example.com',
};
