import type { NameTable } from "./table";

/** Listed so that they get one name and key, and so that a word in their name ("Canadian Tire") suggests nothing. */
export const SELLS_EVERYTHING: NameTable = {
  none: `
Amazon|amzn|amz, Walmart|wal mart|wm supercenter, Costco, Canadian Tire|cdn tire|ct store, Dollarama, Dollar Tree, Giant Tiger|tigre geant, ~Target, eBay, Etsy, AliExpress, Alibaba, Temu, Shein,
Best Buy, The Source, ~Apple|apple com|apple store|itunes, Google Play|google, IKEA, Wayfair, Structube, JYSK, Leon's, The Brick, Sleep Country, Think Kitchen, Hudson's Bay|the bay|la baie, Simons, Winners, HomeSense, Marshalls,
Home Depot, RONA, Lowe's, Home Hardware, Réno-Dépôt, Canac, BMR, Patrick Morin, Kent Building, Peavey Mart, Michaels, ~Indigo|indigo books, Chapters, Renaud-Bray, Archambault, Long & McQuade,
Shoppers Drug Mart|shoppers drug|~sdm, Pharmaprix, Rexall, Jean Coutu, Uniprix, Familiprix, Brunet, London Drugs, Pharmasave, Lawtons,
Loblaws|loblaw, No Frills, Real Canadian Superstore|real cdn|rcss|superstore, Atlantic Superstore, Zehrs, Fortinos, Provigo, Maxi, Valu-mart, Your Independent Grocer, Wholesale Club, Sobeys, Safeway, FreshCo, IGA,
Foodland, Thrifty Foods, Farm Boy, Longo's, ~Metro, Food Basics, Super C, Adonis, Save-On-Foods, Whole Foods, T&T Supermarket, H Mart, Bulk Barn, M&M Food, Instacart, HelloFresh, Goodfood, Chefs Plate,
7-Eleven|7 11, Circle K, Couche-Tard, Mac's Convenience, LCBO, SAQ, The Beer Store|beer store, BC Liquor, NSLC, Wine Rack, SQDC, Nespresso, DAVIDsTEA,
Sport Chek, Sports Experts, MEC|mountain equipment, Decathlon, Mark's, Lululemon, Uniqlo, H&M, Zara, Old Navy, Aritzia, Sephora, PetSmart, Pet Valu, Value Village,
Netflix, Spotify, Disney+|disney plus, Crave, YouTube|google youtube, Audible, ~Steam|steamgames|steam purchase, PlayStation, Nintendo, Xbox|microsoft xbox, Twitch, Patreon,
GoodLife, Planet Fitness, Fit4Less, Éconofitness, Anytime Fitness, YMCA, Wealthsimple, Questrade, Manulife, Sun Life, Canada Life, Blue Cross,
Rogers Centre, Rogers Arena, Rogers Place, Bell Centre|centre bell, Air Canada Centre, Telus Health, Telus Spark|telus world, Uber One|uber pass|uber canada uberone,
Uber groceries|uber canada ubercostco|uber costco|uber canada ubergrocery|uber canada uberlcbo,
DoorDash groceries|doordash maxi|doordash metro|doordash sobeys|doordash loblaws|doordash walmart|doordash costco|doordash lcbo|doordash dashmart`,
};
