import type { NameTable } from "./table";

export const WORK: NameTable = {
  software: `
Adobe, Figma, Canva, ~Sketch, Affinity Serif, Procreate, Framer, Webflow, Miro, Zeplin, InVision, Envato, Shutterstock, Getty Images, iStock,
Freepik, Creative Market, MyFonts, Monotype, Fontspring, Artlist, Epidemic Sound, Storyblocks, Pixieset, SmugMug, Capture One, Frame.io, Descript, CapCut,
Autodesk, SketchUp|trimble, Bluebeam, Vectorworks, Graphisoft, Enscape, Lumion, Maxon, McNeel, Matterport, Ableton, Native Instruments, ~Splice, ~Avid,
Microsoft|msft|msbill|office 365, Google Workspace|google gsuite|gsuite|google g suite|google svcsapps, Google One|google google one|google storage|google google storage, Google Cloud|google cloud, Google Domains, iCloud,
Amazon Web Services|aws, Azure, DigitalOcean, Linode, Vultr, Heroku, Vercel, Netlify, Cloudflare, Render.com, Fly.io, Railway.app, Supabase, Hetzner, OVH, MongoDB,
GitHub, GitLab, Atlassian, JetBrains, Docker, Replit, ~Cursor|cursor ai|cursor usage, Postman, Twilio, SendGrid, OpenAI|chatgpt, Anthropic|claude ai, Midjourney, Perplexity, ElevenLabs, OpenRouter,
~Zoom|zoom us|zoom com|zoom video, Slack, Dropbox, Box.com, Sync.com, Backblaze, WeTransfer, Notion, Evernote, Airtable, Asana, Trello, Monday.com, ClickUp, Basecamp, Todoist,
Calendly, Acuity Scheduling, ~Loom, Otter.ai, Grammarly, Overleaf, Antidote|druide, DeepL, Zapier, Typeform, SurveyMonkey, Jotform, DocuSign, PandaDoc, HelloSign, Webex, GoToMeeting, TeamViewer,
1Password, LastPass, Bitwarden, Dashlane, NordVPN, ExpressVPN, Surfshark, ~Proton|protonmail|proton ag, Fastmail, ~Norton|nortonlifelock|norton antivirus, McAfee, Bitdefender, Malwarebytes, Avast, Setapp, Parallels,
QuickBooks|intuit|qbooks, TurboTax, UFile, FreshBooks, Xero, ~Sage|sage software|sage 50, ~Wave|wave financial|waveapps|wave pro, Zoho, Dext, Wagepoint, Toggl, Clockify, MileIQ, Driversnote,
HubSpot, Salesforce, Pipedrive, HoneyBook, Dubsado, Jobber, Follow Up Boss, Lone Wolf, BrokerBay, ShowingTime, Mindbody, Trainerize, WellnessLiving, Vagaro, Jane App, TrueCoach,
Shopify, Squarespace, Wix, WordPress|automattic, Weebly, GoDaddy, Namecheap|name cheap, Hover, Porkbun, Rebel.ca, Bluehost, HostGator, HostPapa, Hostinger, SiteGround, DreamHost, IONOS,
Web Hosting Canada, WP Engine, Kajabi, Teachable, Thinkific, Vimeo, Linktree, Hootsuite, Later.com, ~Buffer, Semrush, Ahrefs, Paddle`,
  advertising: `
Google Ads|google adwords|adwords, Meta Ads|facebk|facebook|fb ads|meta platforms|metapay, Instagram, LinkedIn, TikTok Ads, Pinterest, Snap Ads, Twitter, Reddit Ads,
Microsoft Ads|microsoft advertising|bing ads, Yelp, Kijiji, Craigslist, Yellow Pages|pages jaunes, HomeStars, Houzz, Bark.com, Vistaprint, MOO, Jukebox Print, 4imprint, Sticker Mule,
StickerYou, Minuteman Press, FASTSIGNS, Mailchimp, Constant Contact, Klaviyo, ConvertKit, MailerLite, Flodesk, Cyberimpact, Pattison Outdoor, Postmedia, iGUIDE`,
  office: `
Staples|business depot, Bureau en Gros, Grand & Toy, Hamster, Monk Office, Office Depot, OfficeMax, Buropro, Mills Office, Supreme Basics, 123Ink, Cartridge World,
HP Instant Ink, The Printing House|tph, Print Three, Kwik Kopy, Copies Express, FedEx Office, Shred-it`,
  supplies: `Uline, Acklands-Grainger|grainger, Fastenal, Princess Auto, Lee Valley, KMS Tools, Busy Bee Tools, Brafasco, Snap-on, Work Authority, Digi-Key, Mouser`,
  materials: `
DeSerres|omer deserres, Curry's Art|currys, Opus Art|opus framing, Above Ground Art, Gwartzman's, Wallack's, Kensington Art Supply, Blick Art, Pottery Supply House, Tucker's Pottery,
Fabricland, Fabricville, Windsor Plywood, Richelieu Hardware, Emco, Wolseley, Nedco, Westburne, Printful, Printify`,
  equipment: `Memory Express, Canada Computers, Henry's Camera, Vistek, B&H Photo, The Camera Store, Gosselin Photo, ~Dell|dell canada, Lenovo, Newegg, CDW`,
  "legal-accounting": `
H&R Block, Liberty Tax, MNP, BDO, KPMG, Deloitte, PwC|pricewaterhouse, Ernst & Young, Grant Thornton|doane grant, Raymond Chabot, Baker Tilly, Mallette, Padgett,
Bench Accounting, Ownr, LawDepot, LegalZoom, Goodlawyer`,
  licences: `
RECO, CREA, OREA, TRREB|toronto real estate board|toronto regional real, RECA, CREB, BCFSA, OACIQ, APCIQ, Centris, OAA, AIBC, OAQ, RAIC, ~PEO|professional engineers, APEGA, EGBC, OIQ,
CPA Ontario, CPA Canada, CPA Alberta, CPABC, Ordre des CPA, Law Society, Barreau du Québec, PMI|project management inst, CMC-Canada, RGD, ~DesCan, IEEE, Editors Canada,
ACTRA, UBCP, Canadian Actors' Equity|actors equity, Union des artistes|uda, IATSE, Guilde des musiciens, Writers Guild, Directors Guild, CARFAC, RAAV, SOCAN, Entandem, Casting Workbook,
canfitpro, BCRPA, CSEP, Yoga Alliance, CFIB|fcei, Corporations Canada, Registraire des entreprises, BC Registries|bc registry, Ontario Business Registry`,
  training: `
BrainStation, Udemy, Coursera, Skillshare, MasterClass, LinkedIn Learning, Pluralsight, Domestika, edX, Udacity, DataCamp, Codecademy, Frontend Masters, O'Reilly Media, LeetCode,
St. John Ambulance, Toastmasters, Pearson VUE, Prometric, NASM`,
  "management-fees": `Upwork, Etsy Fees|etsy seller|etsy bill, Freelancer.com, DistroKid, CD Baby, TuneCore`,
  subcontracts: `Fiverr, 99designs, Toptal`,
  "bank-fees": `Moneris, Global Payments, Chase Paymentech|paymentech, Elavon, Helcim, First Data, TD Merchant, Plooto, Rotessa`,
};

/** Money that comes in from these is earned, not refunded. */
export const PAYERS: NameTable = {
  sales: `Stripe, ~Square|square inc|square canada|squareup, Shopify, Etsy, Moneris, Helcim, Gumroad, Bandcamp, Patreon, Eventbrite, Mindbody, ClassPass`,
  fees: `Uber, Lyft, DoorDash, SkipTheDishes, Instacart, Upwork, Fiverr, Toptal, Deel, ACTRA`,
  commissions: `RE/MAX, Royal LePage, Century 21, Keller Williams, Coldwell Banker, Sutton Group, eXp Realty, Right at Home, Via Capitale, Proprio Direct, commission`,
  grants: `Canada Council, arts council, Conseil des arts, CALQ, SODEC, Telefilm, Musicaction, Creative BC, Ontario Creates`,
  "other-income": `~interest, ~interets, interest paid, interest earned, interest received, deposit interest, credit interest, interest credit, bonus interest, interet sur`,
};
