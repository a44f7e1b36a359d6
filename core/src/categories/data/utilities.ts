import type { NameTable } from "./table";

export const UTILITIES: NameTable = {
  "telephone-utilities": `
Rogers, ~Bell|bell canada|bell mobility|bell mobilite|bell aliant|bell mts|bell one bill|bell fibe|bell internet|bell cda|bell mob,
Telus, Fido, Koodo, Virgin Plus|virgin mobile, Freedom Mobile|wind mobile|~freedom, Public Mobile, Lucky Mobile, Chatr, Fizz, Vidéotron,
~Shaw|shaw cable|shaw communications|shaw direct|shaw mobile|shaw internet, Cogeco, Eastlink, SaskTel, ~MTS, Tbaytel, Northwestel, TekSavvy|tsi internet,
Distributel, Start.ca, Primus, Oxio, EBOX, VMedia, Carrytel, Beanfield, ~Novus|novus entertainment, Xplore|xplornet, Starlink, Acanac, Execulink,
Wightman, Access Communications, Westman Communications, Sogetel, Télébec, Maskatel, Altima Telecom, CIK Telecom, Lightspeed Internet, Comwave,
Coextro, Purple Cow, City Wide Communications, PC Mobile, SpeakOut, PhoneBox, Fongo, VoIP.ms, Ooma, Vonage, RingCentral, OpenPhone,
Grasshopper, Dialpad, Skype, TextNow, Airalo, AT&T, T-Mobile, Verizon`,
  "home-electricity": `
Hydro-Québec, Hydro One, Toronto Hydro, BC Hydro, Hydro Ottawa, Manitoba Hydro|mb hydro, Alectra, PowerStream, Enersource, Horizon Utilities, Elexicon, Veridian,
London Hydro, Enova Power, GrandBridge, ENWIN, Oshawa Power, Entegrus, Synergy North, Hydro-Sherbrooke, SaskPower, ENMAX, EPCOR,
ATCO Electric, FortisAlberta, FortisBC Electricity|fortisbc elec, NB Power|energie nb, Nova Scotia Power|ns power, Saint John Energy, Maritime Electric,
Newfoundland Power|nf power|nl power, Yukon Energy, Qulliq, Northland Utilities, Wyse Meter, Metergy, Carma Billing, Provident Energy`,
  "home-heat": `
Enbridge, Union Gas, FortisBC, Énergir|gaz metro, Gazifère, SaskEnergy, ATCO Gas, ATCOenergy, Direct Energy, Apex Utilities, AltaGas,
Eastward Energy|heritage gas, Pacific Northern Gas, Liberty Utilities, Superior Propane, Irving Energy, Reliance Home Comfort|reliance home|reliancecomfort, Enercare`,
  insurance: `
Intact, Aviva, Co-operators, Wawanesa, Economical, Definity, belairdirect|belair, TD Insurance|td ins|td assurance|meloche monnex|security national,
Desjardins Insurance|desjardins ass|desjardins ins|desj ass, Certas, The Personal|la personnelle, Allstate, State Farm, Sonnet, Travelers, Gore Mutual, Pembridge,
Northbridge, Unifund, Johnson Insurance, Promutuel, Beneva, La Capitale, SSQ, RBC Insurance|rbc ins, Chubb, Zensurance, Foxquilt, APOLLO Insurance,
TruShield, PROLINK, BrokerLink, Westland Insurance, HUB International, Pro-Demnity, Victor Insurance, Lussier, Front Row Insurance,
WSIB, WorkSafeBC, WCB, CNESST, WorkSafeNB, WorkplaceNL`,
  "home-insurance": `Square One Insurance, Duuo`,
  rent: `
WeWork, Regus, IWG, ~Spaces, Workhaus, iQ Offices, Centre for Social Innovation, Staples Studio, Breather, Peerspace, LiquidSpace,
Public Storage, Access Storage, Dymon, Sentinel Storage, Depotium, StorageMart, Apple Self Storage, Maple Leaf Self Storage`,
  transfer: `
American Express|amex, ~Mastercard|~m c, ~Visa, MBNA, Capital One, TD Visa, CIBC Visa|visa cibc, CIBC Mastercard|mastercard cibc, RBC Visa|visa rbc|visa royal bank|royal bank visa,
Scotia Visa|scotiabank visa|visa bns|visa scotia, BMO Mastercard|mastercard bmo, Visa Desjardins|desjardins remises|remises visa|remises mastercard,
PC Mastercard|pc financial|presidents choice mastercard|presidents choice financial, Rogers Bank, Canadian Tire Bank|triangle mastercard|canadian tire mastercard|ctfs,
Walmart Mastercard, Neo Financial, Brim Financial, Home Trust Visa`,
};
