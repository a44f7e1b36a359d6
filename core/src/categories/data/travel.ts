import type { NameTable } from "./table";

export const TRAVEL: NameTable = {
  travel: `
Air Canada|air can|aircan, WestJet, ~Porter|porter air|flyporter, Flair Airlines|flair air|flyflair|~flair, Air Transat|transat, Sunwing, Swoop, Lynx Air,
Air North, Canadian North, PAL Airlines, Pacific Coastal, Harbour Air, Helijet, Air Inuit, Air Creebec, Calm Air, Pascan,
Bearskin, Central Mountain Air, Perimeter Aviation, ~United|united air, Delta Air Lines|delta air|~delta, American Airlines|american air,
Alaska Airlines|alaska air, Southwest Airlines|southwes, JetBlue, British Airways|british a, Air France, KLM, Lufthansa, Icelandair,
Aer Lingus, Ryanair, easyJet, Emirates, Etihad, Qatar Airways, Turkish Airlines, Cathay Pacific, EVA Air, Korean Air, Air India,
Air China, Aeromexico, Qantas, ZIPAIR, Japan Airlines, All Nippon, Philippine Airlines, Spirit Airlines, Frontier Airlines, Roam Transit, TAP Air, VIA Rail, Amtrak, Ontario Northland, Greyhound, Megabus, FlixBus, Coach Canada,
Orléans Express, Limocar, Intercar, Maritime Bus, Red Arrow, Ebus, Rider Express, Busbud, Poparide, Amigo Express|kangaride,
BC Ferries|bcf, Hullo, Marine Atlantic, Bay Ferries, Northumberland Ferries, Société des traversiers,
Uber|ubr|ubertrip|uber trip|uber canada, Lyft, ~Hopp, Uride, Téo Taxi, Beck Taxi, Co-op Cabs, Yellow Cab, Black Top, Blue Line Taxi, Checker Cabs,
PRESTO|~pres, Metrolinx, GO Transit, UP Express|union pearson, TTC, MiWay, YRT, OC Transpo, Grand River Transit|grt, ~HSR, Züm,
TransLink, ~Compass|compass vending|compass account|compass card|compass web|compass autoload|compass retail|compass walk, BC Transit, Umo,
Calgary Transit, Edmonton Transit|ets, Arc Transit|arc card, Winnipeg Transit|peggo, Halifax Transit, Metrobus,
STM, STL, RTL, ~RTC|rtc quebec, STO, ~exo, ARTM, ~OPUS|chrono opus|chrono recharge|carte opus, ~REM, BIXI, Bike Share, Mobi Bike, ~Lime|lime ride, Bird Canada, Neuron Mobility,
MTA, Ventra, TfL, Communauto, Evo Car Share|evo car, Modo, Zipcar, car2go, Turo,
Enterprise Rent-A-Car|enterprise rent|enterprise canada|~enterprise, Avis, Budget Rent A Car|budget rent|budget car|~budget, Hertz,
National Car Rental|national car, Alamo, Thrifty Car|thrifty rent, Dollar Rent A Car, Discount Car, Sixt, Routes Car,
Airbnb, Vrbo, Booking.com, Expedia, Hotels.com, Hotwire, Priceline, Travelocity, Agoda, Trip.com, Kiwi.com, Hopper, FlightHub,
Flight Centre, Hostelworld, CheapOair, RedTag, Marriott, Courtyard by|~courtyard, Fairfield Inn, Residence Inn, TownePlace, SpringHill Suites, Sheraton,
Westin, Four Points, Delta Hotels, Ritz-Carlton, Aloft, Hilton, Hampton Inn, DoubleTree, Homewood Suites, Embassy Suites, Home2,
Hyatt, Fairmont, Novotel, Sofitel, Ibis, Holiday Inn, Crowne Plaza, InterContinental, Staybridge, Best Western, Comfort Inn,
Quality Inn, Econo Lodge, Days Inn, Super 8, Ramada, Travelodge, Howard Johnson, Microtel, Wyndham, Wingate, Motel 6, Radisson,
Sandman, Coast Hotels, Canalta, Prestige Hotels, Accent Inns, Le Germain, Alt Hotel, Sutton Place, Pan Pacific, Four Seasons Hotel, Sonder`,
  delivery: `
Canada Post|cpc scp|postes canada|canada postes|post office|bureau de poste, Purolator, FedEx|federal express, UPS|united parcel, DHL, Canpar,
Loomis, GLS, Dicom, Intelcom, Nationex, Day & Ross, ICS Courier, Chit Chats, Stallion Express, Freightcom, ClickShip, eShipper,
netParcel, Sendle, Shippo, ShipStation, Easyship, USPS, Penguin Pick-Up`,
};
