import type { BuiltInCategoryId } from "../catalogue";

/** What people call each category, in English on the first line and in French after it. */
export const SEARCH_WORDS: Record<BuiltInCategoryId, string> = {
  sales: `sales, revenue, income, products sold, payout, fares, customer payment
    ventes, revenus, chiffre d'affaires, recettes`,
  fees: `fees, invoice, client payment, services, consulting income, retainer, gig, royalties, income
    honoraires, facture, cachet, contrat, redevances`,
  commissions: `commissions, commission cheque, referral income, closing
    rétribution, commission reçue`,
  tips: `tips, gratuity, gratuities
    pourboires`,
  grants: `grants, arts council, subsidy, project funding, prize
    subventions, bourse, conseil des arts`,
  "other-income": `other income, interest earned, rebate, cash back, recovered debt
    autres revenus, intérêts reçus, remise`,
  advertising: `advertising, ads, website, marketing, promotion, business cards, flyers, portfolio, staging, signs, photos, headshots, reel, demo, booth, social media, SEO, sponsorship, client gifts, logo, LinkedIn ads
    publicité, annonces, site web, cartes professionnelles, dépliants, enseignes, pancartes, kiosque, commandite, cadeaux`,
  meals: `meals, entertainment, coffee, client lunch, lunch, dinner, breakfast, restaurant, food, drinks, catering, event tickets, hockey
    repas, nourriture, représentation, café, dîner, souper, déjeuner, resto, traiteur, billets de spectacle`,
  insurance: `insurance, liability, E&O, errors and omissions, WSIB, WCB, workers' compensation, premium, Pro-Demnity
    assurances, responsabilité, erreurs et omissions, CNESST, prime`,
  interest: `interest, line of credit, card interest, loan interest, financing
    intérêts, marge de crédit, frais de crédit`,
  "bank-fees": `bank fees, Stripe, Square, PayPal, monthly fee, service charge, processing fee, annual fee, NSF, overdraft, exchange fee, e-transfer fee
    frais bancaires, frais mensuels, frais de service, frais de paiement, découvert`,
  licences: `licences, licenses, dues, memberships, permit, city permit, association, union, CPA dues, PMP dues, board dues, MLS, Equity, music licence, business registration, annual return
    permis, cotisations, adhésions, ordre professionnel, syndicat, registre des entreprises`,
  office: `office, pens, stamps, paper, ink, toner, stationery, envelopes, notebooks, printing, postage
    bureau, stylos, timbres, papier, encre, papeterie, impression`,
  software: `software, subscriptions, apps, cloud storage, fonts, stock photos, Revit, AutoCAD, Photoshop, hosting, domain, email, AI, SaaS, plugins
    logiciels, abonnements, applications, infonuagique, polices, hébergement web, nom de domaine`,
  supplies: `supplies, small tools, tools, safety gear, work boots, gloves, passenger water, phone mount, proofs, lockbox, plots, models, strings, stage makeup, costumes, mats, bands, cleaning products, packaging
    fournitures, petits outils, équipement de sécurité, épreuves, boîte à clés, maquettes, cordes, maquillage de scène, tapis, élastiques, emballage`,
  "legal-accounting": `legal, accounting, accountant, bookkeeper, lawyer, notary, tax preparation, professional fees
    comptable, comptabilité, tenue de livres, avocat, notaire, frais juridiques, honoraires professionnels`,
  "management-fees": `platform fee, Upwork fee, agency fee, Uber service fee, Lyft service fee, service fee, booking fee, brokerage split, agent, manager, gallery commission, Etsy, management, administration
    frais de plateforme, agence, gérant, courtage, commission de galerie, frais de gestion`,
  rent: `rent, coworking, desk fee, studio, rehearsal space, gym rental, office lease, storage, equipment rental, chair rental
    loyer, location de salle, atelier, local, espace de travail partagé, entreposage, bail`,
  repairs: `repairs, maintenance, computer repair, instrument repair, tuning, janitor
    réparations, entretien, conciergerie`,
  wages: `salaries, salary, wages, payroll, employee, staff, source deductions, employer CPP
    salaires, paie, employé, retenues à la source`,
  "property-tax": `property tax, commercial property, municipal tax
    impôt foncier, taxes municipales, immeuble commercial`,
  travel: `travel, flight, hotel, transit, conference, convention, airfare, train, bus, taxi, subway, ferry, baggage, car rental, accommodation
    déplacements, voyage, vol, avion, hôtel, transport en commun, métro, autobus, congrès, hébergement`,
  "telephone-utilities": `telephone, utilities, cell, cell phone, phone, mobile, internet, wifi, data plan, roaming
    téléphone, cellulaire, forfait, services publics, itinérance`,
  "equipment-fuel": `generator, propane, machinery fuel, mower fuel
    génératrice, carburant pour machinerie`,
  delivery: `delivery, freight, courier, shipping, parcel, customs, mail
    livraison, messagerie, expédition, colis, douane, poste`,
  materials: `materials, goods for resale, lumber, paint, canvas, clay, framing, fabric, inventory, stock, merchandise, parts
    matériaux, marchandises, bois, peinture, toile, argile, encadrement, tissu`,
  subcontracts: `subcontractors, contractor, freelancer, drafter, engineer, substitute, assistant, session musician, helper
    sous-traitance, sous-traitant, pigiste, dessinateur, ingénieur, remplaçant, adjointe`,
  "bad-debts": `bad debts, unpaid invoice, write-off, uncollectible
    créances irrécouvrables, facture impayée, mauvaise créance`,
  training: `training, course, class, workshop, coaching, CPR, first aid, lessons, books, webinar, continuing education, certification
    formation, cours, perfectionnement, RCR, premiers soins, livres`,
  other: `other, miscellaneous, misc, health premiums
    autres dépenses, divers`,
  vehicle: `vehicle, car, auto, truck, tolls, roadside assistance, mileage
    véhicule, voiture, camion, péage, assistance routière, kilométrage`,
  "vehicle-fuel": `fuel, gas, gasoline, diesel, fill up
    carburant, essence, plein`,
  "vehicle-charging": `charging, EV, electric car, charger
    recharge, borne, voiture électrique`,
  "vehicle-insurance": `vehicle insurance, car insurance, auto insurance
    assurance auto, assurance du véhicule`,
  "vehicle-licence": `plates, registration, driver's licence, sticker
    immatriculation, plaques, permis de conduire`,
  "vehicle-repairs": `tires, oil change, car wash, brakes, mechanic, car repairs, detailing, windshield, inspection
    pneus, changement d'huile, lave-auto, freins, mécanicien, garage, pare-brise`,
  "vehicle-interest": `car loan interest, vehicle financing
    intérêts du prêt auto, financement auto`,
  "vehicle-lease": `lease, car lease, leasing
    location du véhicule, bail auto, crédit-bail`,
  "vehicle-parking": `parking, parkade, meter
    stationnement, parcomètre`,
  "vehicle-extra-insurance": `rideshare insurance, commercial auto insurance, endorsement, rider
    assurance supplémentaire, avenant`,
  home: `home office, work from home, workspace, condo fees, strata fees, water bill
    bureau à domicile, télétravail, frais de condo, eau`,
  "home-rent": `home rent, apartment, landlord, rent
    loyer, appartement, logement, propriétaire`,
  "home-heat": `heat, heating, natural gas, furnace oil, firewood
    chauffage, gaz naturel, mazout`,
  "home-electricity": `electricity, hydro, power, electric bill
    électricité, courant`,
  "home-insurance": `home insurance, tenant insurance, condo insurance, renter's insurance
    assurance habitation, assurance locataire`,
  "home-maintenance": `home maintenance, house cleaning, plumber, snow removal, light bulbs, home repairs
    entretien du domicile, ménage, plombier, déneigement`,
  "home-mortgage-interest": `mortgage interest, mortgage
    intérêts hypothécaires, hypothèque`,
  "home-property-tax": `home property tax, property tax, school tax
    impôt foncier, taxes municipales, taxe scolaire`,
  equipment: `equipment, laptop, computer, camera, desk, chair, furniture, tablet, monitor, printer, instrument, kiln, lens, iPad, MacBook, capital, CCA, depreciation
    équipement, ordinateur, portable, appareil photo, meuble, chaise, tablette, écran, imprimante, four, amortissement, DPA`,
  "vehicle-purchase": `bought a car, new car, used car, down payment, dealership
    achat d'un véhicule, mise de fonds, concessionnaire`,
  "capital-sale": `sold equipment, sold a car, trade-in, disposal
    vente d'équipement, vente d'un véhicule, reprise`,
  transfer: `transfer, card payment, credit card, Visa, Mastercard, savings
    virement, paiement de carte, carte de crédit, épargne`,
  owner: `draw, owner, contribution, pay myself, dividend, shareholder loan
    retrait, apport, dividende, actionnaire`,
  loan: `loan, principal, mortgage principal, car loan principal, mortgage, car payment, borrowed
    prêt, capital, emprunt, remboursement de prêt, hypothèque`,
  "sales-tax-payment": `GST, HST, QST, PST, sales tax, remittance
    TPS, TVH, TVQ, taxes de vente`,
  "income-tax-payment": `income tax, instalment, CRA, CPP, corporate tax
    impôt, acomptes provisionnels, ARC, Revenu Québec, RRQ`,
  "not-deductible": `not deductible, fines, tickets, parking ticket, penalty, commuting, clothes, clothing, ordinary clothes, gym dues, gym membership, golf dues, meals alone, groceries, daycare, RRSP, haircut, donation, life insurance
    non déductible, amendes, contraventions, pénalité, vêtements, golf, abonnement au gym, don, épicerie, garderie, REER, assurance vie`,
};

/** Words whose category depends on what the cost was for. */
export const SEVERAL_HOMES: readonly { words: string; ids: readonly BuiltInCategoryId[] }[] = [
  { words: "rent, loyer", ids: ["rent", "home-rent", "vehicle-lease"] },
  { words: "insurance, assurances", ids: ["insurance", "home-insurance", "vehicle-insurance"] },
  { words: "interest, intérêts", ids: ["interest", "home-mortgage-interest", "vehicle-interest"] },
  { words: "gas, gaz, fuel, carburant", ids: ["vehicle-fuel", "home-heat", "equipment-fuel"] },
  { words: "repairs, maintenance, réparations, entretien", ids: ["repairs", "home-maintenance", "vehicle-repairs"] },
  { words: "property tax, impôt foncier, taxes municipales", ids: ["property-tax", "home-property-tax"] },
];
