export type CompanyLookup = object;
