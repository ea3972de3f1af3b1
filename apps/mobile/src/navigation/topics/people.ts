export type PeopleRoutes = {
  Customer: { id: string };
  /** With an `askerId`, the customer is handed back to the picker whose `search` did not find them. */
  CustomerForm: { id?: string; askerId?: string; search?: string };
  PickCustomer: { askerId: string; withoutWalkIn?: boolean };
  MergeCustomer: { id: string };
  ConfirmMerge: { id: string; otherId: string };
  PutAwayCustomers: undefined;
};
