import type { NameTable, Verdict } from "./table";

/** Words that say what was bought wherever they stand, even after a chain's name: "FAIRMONT PARKING". */
export const DECISIVE_WORDS: NameTable = {
  meals: `
restaurant, restaur, restau, resto, restobar, ristorante, cafe, caffe, cafeteria, coffee, espresso, sushi, pizza, pizzeria, pub, bistro, brasserie, food court, foodcourt,
eatery, diner, grill, grille, steakhouse, shawarma, burger, burgers, ramen, taqueria, trattoria, osteria, izakaya, rotisserie, bakery`,
  "vehicle-parking": `parking, parkade, stationnement, stationnem, parcometre, park meter, car park`,
  "vehicle-fuel": `esso, ultramar, petrocan, gas bar, gaz bar, gas station, gas stn, cardlock, station service, poste dessence`,
  "vehicle-repairs": `car wash, lave auto, auto wash, auto spa, oil change, auto repair, auto service, auto parts, auto glass, auto body, pieces dauto`,
  delivery: `post office, postal outlet, comptoir postal`,
  "vehicle-charging": `ev charging, ev charge, supercharger, borne de recharge`,
  "vehicle-insurance": `auto insurance, auto ins, car insurance, assurance auto`,
  "home-insurance": `home insurance, tenant insurance, condo insurance, assurance habitation`,
  "bank-fees": `
monthly fee, monthly account fee, monthly plan fee, monthly plan, account fee, acct fee, plan fee, annual fee, service charge, service charges, serv chg, stop payment, bank fee, bank fees, bank charge, banking fee,
transaction fee, transfer fee, tfr fee, trf fee, interac fee, atm fee, abm fee, withdrawal fee, network fee, nsf, overdraft fee, overdraft protection, od protection, overdraft handling, overdrawn handling, podp fee, odp fee, overlimit, over limit fee,
cash advance fee, cash adv fee, statement fee, paper stmt, wire fee, draft fee, conversion fee, fx fee, foreign exchange fee, card fee, merchant fee, processing fee, stripe fee, square fee, paypal fee,
membership fee installment, performance plan, premium plan, practical plan, ~plus plan, passbook fee, chq fee, cheque fee, deposit fee, item fee, dishonoured, cheque order, chq order, bal rebate, fee rebate, ~fee, ~fees, ~frais,
frais mensuels, frais gestion, frais interac, frais de conversion, frais de decouvert, frais fixes, frais de service, frais bancaires, frais annuels, frais dutilisation, frais de forfait, frais de virement, frais de transaction, frais dadministration, frais de guichet`,
  interest: `
purchase interest, interest charge, interest charges, interest charged, retail interest, interest reversal, interest purchases, interest advances, installment interest, cash interest, cash advance interest, overdraft interest, loan interest, interest on, finance charge, ~interest, ~interets, ~interet,
frais dinteret, frais dinterets, frais de credit, interet sur, interets sur`,
  "home-mortgage-interest": `mortgage interest, interets hypothecaires`,
  transfer: `
payment thank you, payment received, thank you for your payment, paiement merci, paiement recu, votre paiement, paiement caisse, pre authorized payment thank, automatic payment, autopay payment,
mastercard, mastercd, inter fi fund, find save, auto transfer, credit card payment, credit card pmt, credit card pay, crd card, card payment, cc payment, visa payment, mastercard payment, paiement carte, paiement de carte, credit card loc pay, ~credit card, ~payment, ~paiement,
tfr to, tfr fr, ssv to, ssv from, pts to, pts frm, pts from, payment merci, pymt thank you, internet deposit from, internet withdrawal to, transfer to account, transfer from account, money transfer out of the account, money transfer into the account, trsf, tsf, internet transfer, online transfer, online banking transfer, account transfer, funds transfer, transfer between, transfer to savings, transfer from savings, transfer to chequing, transfer from chequing,
transfer to credit, www transfer, www tfr, mb transfer, pc transfer, customer transfer, br to br, balance transfer, ~transfer, ~transfer in, ~transfer out, ~virement, virement entre folios, virement acces d`,
  "sales-tax-payment": `gst, hst, gst hst, tps tvq, tvq, qst, gst p, sales tax, cra gst, cra hst, canada revenue gst`,
  "income-tax-payment": `
income tax, tax instalment, tax installment, tax owing, tax amount owing, tax return, tax refund, corporation tax, corp tax, txins, txbal, acomptes provisionnels, impot sur le revenu`,
  "home-property-tax": `property tax, property taxes, prop tax, taxes municipales, taxe municipale, taxe scolaire, taxes scolaires, impot foncier`,
  "not-deductible": `parking ticket, parking tickets, parking fine, parking violation, parking infraction, parking tag, traffic ticket, speeding ticket, provincial offences, contravention, cour municipale`,
  none: `payroll deposit, life insurance, life ins, life in, assurance vie, pet insurance, gst gst, gst credit, hst credit, interest paid, interest earned, interest received, deposit interest, gift card, interest credit, bonus interest, interet sur et`,
};

/** Words that count when no chain is named. The first in the description wins, but `none` beats all: "THAI MASSAGE". */
export const TELLTALE_WORDS: NameTable = {
  meals: `
rest, resta, restaura, rstr, caf, cof, coff, coffe, piz, pizz, sush, shawa, shawar, shawarm, bistr, kitch, kitche, cuisi, cuisin, gril, burg, burge, nood, noodl, chick, chicke, japane, japanes, vietna, boulang, patiss,
sub, submarine, wing, jamaica, jamaican, caribbean, indian street, beertown, tteokbokki, food and beverage, food beverage, cookhouse, flatbread, ale house, beer hall, beerhouse, biergarten, wine bar, sports bar, pocha, bingsu, chimac, paratha, parantha, chef, gourmet, foodie, yummy, tasty, spicy, lobster, crab, wrap, shawerma, halal, peri peri, barbq, fried, roast, cheesecake, pretzel, churros, popcorn,
bar, tavern, taverne, taphouse, tap house, taproom, alehouse, public house, gastropub, brewpub, brewhouse, brewing, brewery, microbrasserie, saloon, lounge, cantina, cantine, casse croute, bouffe,
kitchen, cuisine, cucina, cocina, dining, eats, buffet, catering, traiteur, deli, delicatessen, bbq, barbecue, barbeque, smokehouse, chophouse, steak, grillades, roadhouse, food truck, street food, fast food, food hall, food services, take out, vending, concession, concessions, snack,
coffeehouse, roasters, roastery, brulerie, kaffee, tea, teahouse, boba, bubble tea, matcha, chai, juice, juicery, smoothie, bakeshop, bakehouse, boulangerie, patisserie, pastry, bagel, bagels, donut, donuts, doughnuts, beignes, cupcakes,
creperie, crepe, crepes, waffle, waffles, pancake, dessert, desserts, gelato, gelateria, ice cream, creamery, cremerie, bar laitier, frozen yogurt, breakfast, brunch, dejeuner, dejeuners, lunch, dinner, souper, repas,
sandwich, sandwiches, sandwicherie, subs, panini, salad, salads, soup, poke, poutine, poutinerie, patate, frites, fries, fish and chips, fish chips, oyster, seafood, wings, chicken, poulet, ribs, hot dog, schnitzel, pasta, spaghetti,
taco, tacos, burrito, burritos, mexican, empanadas, arepa, churrasqueira, tapas, pita, falafel, donair, doner, kebab, kabob, kabab, gyro, gyros, souvlaki, greek, lebanese, mediterranean, jerk, roti,
curry, tandoori, biryani, dosa, masala, tikka, dhaba, chaat, momo, thai, pho, banh mi, viet, vietnamese, saigon, noodle, noodles, nouilles, dumpling, dumplings, dim sum, wok, hot pot, congee, szechuan, sichuan, hakka, bao, wonton,
japanese, teriyaki, bento, udon, katsu, yakitori, korean, tofu, cinema, cinemas,
seafo, seafoo, ice cre, ice crea, steakh, dumpl, sandwi, breakf, taver, brewin, cateri, caterin, mexica, dejeunette, refreshment, refreshme,
italian, italiano, italiana, mongolian, cantonese, shanghai, chongqing, chinese food, indian food, ethiopian, filipino, malaysian, punjabi, vegan, vegetarian,
satay, onigiri, sashimi, tempura, teppanyaki, donburi, bibimbap, laksa, rice bowl, rice noodle, naan, samosa, karahi, paan, mezze, hummus, pierogi, perogy, nachos, quesadilla, tortilla, pupusa,
croissant, muffin, scone, latte, mocha, cappuccino, gelati, cidery, cocktail, cocktails, buvette, cabane a sucre, sous marin, smoked meat, bites, flavours, supper, luncheonette, drive in, drive thru`,
  travel: `
taxi, taxis, taxicab, cab, cabs, limo, limousine, hotel, hotels, motel, inn, suites, hostel, guesthouse, guest house, bed and breakfast, gite, auberge, resort, airlines, airline, airways, air lines, transit, ferry, ferries, traversier, shuttle, railway, bus, bus lines, coach lines, transi,
car rental, rent a car, location dauto, car share, societe de transport, flight, train ticket, bus ticket, travel, voyages`,
  "vehicle-fuel": `gas, gasoline, essence, fuel, fuels, petro, petroleum, petrole, diesel, truck stop`,
  "vehicle-repairs": `tire, tires, pneu, pneus, lube, muffler, silencieux, automotive, mechanic, mecanique, collision, carrosserie, transmission, brake, brakes, windshield, towing, remorquage, detailing, auto centre, auto care`,
  "vehicle-licence": `immatriculation, licence plate, license plate, plate renewal`,
  "vehicle-parking": `parki, parkin, prkg, park lot, parkng`,
  vehicle: `toll, tolls, peage, toll bridge, bridge authority, bridge commission`,
  "vehicle-lease": `auto lease, car lease, vehicle lease`,
  insurance: `insurance, insur, insure, assurance, assurances, ins ass, ins`,
  "telephone-utilities": `telecom, wireless, mobility, mobilite, internet services, broadband, cablevision, cell phone, phone bill`,
  "home-electricity": `hydro, electricity, electricite`,
  "home-heat": `natural gas, gaz naturel, heating oil, mazout`,
  software: `software, logiciel, hosting, hebergement web, domain, domains, vpn, saas`,
  advertising: `advertising, ads, publicite, marketing, signs, enseignes, business cards, home staging`,
  office: `stationery, papeterie, office supplies, office supply, office products, toner, copy centre, print shop, printing, imprimerie`,
  materials: `art supply, art supplies, lumber, plywood, building supplies, building supply`,
  delivery: `courier, couriers, messagerie, freight, shipping, postage`,
  "legal-accounting": `
llp, law office, law firm, law corp, lawyer, lawyers, barrister, barristers, solicitor, solicitors, legal, notary, notaire, notaires, avocat, avocats, accounting, accountant, accountants, cpa, comptable, comptables, comptabilite, bookkeeping, tax services, tax service, tax solutions, tax preparation, tax prep`,
  licences: `chamber of commerce, chambre de commerce, board of trade, real estate board, business licence, business license, association of, ordre des, union dues`,
  rent: `coworking, self storage, mini storage, mini entrepot, office rent, studio rent, studio rental, desk fee`,
  training: `continuing education, continuing studies, formation continue, first aid, webinar`,
  wages: `source deductions, emptx`,
  loan: `~loan, loan payment, loan pmt, loan pymt, versement sur pret`,
  "income-tax-payment": `cra, ccra, canada revenue, receiver general, revenu quebec, agence du revenu`,
  none: `
supermarket, supermarche, grocery, grocer, epicerie, convenience, depanneur, liquor, pharmacy, pharmacie, dental, dentist, clinic, clinique, medical, physio, massage, salon, barber, nail, nails, lash, brow, beauty, hair,
e juice, ecigs, shoe, shoes, apparel, optical, museum, cultural, consulate, embassy, studio photo, essence of, flowers, florist, market, supermart, produce, butcher, meats, furniture, cabinets, appliance, kitchen stuff, spa, yoga, fitness, crossfit, bookstore, clothing, jewellery, tattoo, balance protection, rest stop, cannabis, vape, pet, veterinary, church, school, hospital`,
};

/** The last resort: letters that tell even in the middle of a word, as in "CAFECLUB" or "MRSUSHI". */
export const INSIDE_WORDS: readonly (readonly [RegExp, Verdict])[] = [
  [
    /sushi|pizz|coffee|\bcaff?e|cafe\b|burge|zakaya|gelat|souvl|\btaco|burrit|shawa?rma|\bresta|bistro|noodle|ramen|donut|poutin|bakery|bbq|\bpokey/,
    "meals",
  ],
  [/\bparkin|parking\b|\bpkg\b/, "vehicle-parking"],
  [/taxi\b|hotel|hostel|aircab/, "travel"],
  [/[a-z]\.(?:ai|dev)\b/, "software"],
];
