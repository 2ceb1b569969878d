const OWNER = ['owner'];
const WHOLESALER = ['owner', 'staff'];
const RETAILER = ['retailer'];
const EVERYONE = [...WHOLESALER, ...RETAILER];

/** The roles that hold each permission. Routes and screens both ask here. */
export const PERMISSIONS = {
  // A retailer's view is narrowed to active products and their own orders, invoices and ledger.
  browse: EVERYONE,
  viewBusiness: WHOLESALER,
  bill: WHOLESALER,
  addCustomer: WHOLESALER,
  receivePayment: WHOLESALER,
  adjustStock: WHOLESALER,
  fulfilOrder: WHOLESALER,
  placeOrder: RETAILER,
  approveBill: OWNER,
  cancelInvoice: OWNER,
  decideOrder: OWNER,
  manageCatalogue: OWNER,
  manageParties: OWNER,
  managePurchases: OWNER,
  reverseEntry: OWNER,
  viewReports: OWNER,
  manageMembers: OWNER,
  manageSettings: OWNER,
};

export const can = (role, permission) => PERMISSIONS[permission].includes(role);
