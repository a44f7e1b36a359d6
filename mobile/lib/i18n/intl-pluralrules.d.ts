declare module "intl-pluralrules";
