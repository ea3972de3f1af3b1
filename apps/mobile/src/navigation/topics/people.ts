export type PeopleRoutes = {
  Customer: { id: string };
  CustomerForm: { id?: string; newId?: string; name?: string };
  PutAwayCustomers: undefined;
};
