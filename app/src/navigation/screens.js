// The stack's screens, by who can reach them. Each is a getter, so it is loaded when first opened.
import { BusinessesScreen } from '../screens/account/BusinessesScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { DeletionPendingScreen } from '../screens/account/DeletionPendingScreen';
import { JoinScreen } from '../screens/account/JoinScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { CheckoutScreen } from '../screens/billing/CheckoutScreen';
import { ChooseCustomerScreen } from '../screens/billing/ChooseCustomerScreen';
import { NewBillScreen } from '../screens/billing/NewBillScreen';
import { BusinessProfileScreen } from '../screens/business/BusinessProfileScreen';
import { BusinessSetupScreen } from '../screens/business/BusinessSetupScreen';
import { InvoiceSettingsScreen } from '../screens/business/InvoiceSettingsScreen';
import { SettingsScreen } from '../screens/business/SettingsScreen';
import { BillsScreen } from '../screens/invoices/BillsScreen';
import { CancelInvoiceScreen } from '../screens/invoices/CancelInvoiceScreen';
import { InvoiceScreen, StrandedDraftScreen } from '../screens/invoices/InvoiceScreen';
import { ApproveRetailerScreen } from '../screens/members/ApproveRetailerScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { ConvertOrderScreen } from '../screens/orders/ConvertOrderScreen';
import { OrderScreen } from '../screens/orders/OrderScreen';
import { RejectOrderScreen } from '../screens/orders/RejectOrderScreen';
import { LedgerScreen } from '../screens/parties/LedgerScreen';
import { PartiesScreen } from '../screens/parties/PartiesScreen';
import { PartyEditScreen } from '../screens/parties/PartyEditScreen';
import { PaymentScreen } from '../screens/parties/PaymentScreen';
import { CategoriesScreen } from '../screens/products/CategoriesScreen';
import { CategoryEditScreen } from '../screens/products/CategoryEditScreen';
import { ProductEditScreen } from '../screens/products/ProductEditScreen';
import { ProductScreen } from '../screens/products/ProductScreen';
import { ProductsScreen } from '../screens/products/ProductsScreen';
import { StockMovementScreen } from '../screens/products/StockMovementScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { CartScreen } from '../screens/retailer/CartScreen';
import { MyLedgerScreen } from '../screens/retailer/RetailerAccountScreen';
import { DeclineBillScreen } from '../screens/waiting/DeclineBillScreen';
import { WaitingBillScreen } from '../screens/waiting/WaitingBillScreen';
import { WaitingBillsScreen } from '../screens/waiting/WaitingBillsScreen';

export const SIGNED_OUT = {
  SignIn: () => SignInScreen,
};

export const DELETION_PENDING = {
  DeletionPending: () => DeletionPendingScreen,
};

export const ACCOUNT = {
  Businesses: () => BusinessesScreen,
  BusinessSetup: () => BusinessSetupScreen,
  Join: () => JoinScreen,
  DeleteAccount: () => DeleteAccountScreen,
  StrandedDraft: () => StrandedDraftScreen,
};

export const MEMBER = {
  Invoice: () => InvoiceScreen,
  Order: () => OrderScreen,
  Settings: () => SettingsScreen,
};

export const WHOLESALER = {
  NewBill: () => NewBillScreen,
  Checkout: () => CheckoutScreen,
  ChooseCustomer: () => ChooseCustomerScreen,
  CancelInvoice: () => CancelInvoiceScreen,
  WaitingBills: () => WaitingBillsScreen,
  WaitingBill: () => WaitingBillScreen,
  DeclineBill: () => DeclineBillScreen,
  Products: () => ProductsScreen,
  Product: () => ProductScreen,
  ProductEdit: () => ProductEditScreen,
  Categories: () => CategoriesScreen,
  CategoryEdit: () => CategoryEditScreen,
  StockMovement: () => StockMovementScreen,
  Parties: () => PartiesScreen,
  PartyEdit: () => PartyEditScreen,
  Ledger: () => LedgerScreen,
  Payment: () => PaymentScreen,
  RejectOrder: () => RejectOrderScreen,
  ConvertOrder: () => ConvertOrderScreen,
  Reports: () => ReportsScreen,
  Members: () => MembersScreen,
  ApproveRetailer: () => ApproveRetailerScreen,
  BusinessProfile: () => BusinessProfileScreen,
  InvoiceSettings: () => InvoiceSettingsScreen,
};

export const RETAILER = {
  Cart: () => CartScreen,
  MyInvoices: () => BillsScreen,
  MyLedger: () => MyLedgerScreen,
};
