const anyOf = (list: string) => list.trim().replace(/\s*\n\s*/g, "|");

/** What banks put before the payee to say how the money moved. It is matched on text without accents. */
export const CHANNEL = new RegExp(
  `^(?:${anyOf(String.raw`
    (?:contactless |online |visa debit |interac |debit card |debit |idp |pos |retail |c-idp )+(?:purchase|refund|return|purchase refund|correction|reversal)
    point of sale(?: - (?:interac|visa debit))?(?: (?:visa debit|intl visa deb|int visa deb|retail purchase|purchase|refund|withdrawal|deposit))*
    (?:[afgio]?pos|idp)(?: merchandise| merchandise ret| return)?
    pre-?auth(?:orized|orised)?(?: (?:debit|payment|credit|withdrawal))?(?: to| from)?
    (?:(?:internet|online|telephone|mobile|web) )?(?:banking )?bill ?(?:payment|pay|pmt|pymt)(?: to| online| reversal)?
    (?:online|telephone|mobile) banking payment
    electronic funds transfer(?: (?:preauthorized debit|deposit|pay|credit|debit))?
    (?:eft|direct) (?:withdrawal|deposit|debit|credit)(?: to| from)?
    misc(?:ellaneous)? payments?|utility bill (?:pmt|payment)|recurring (?:payment|purchase|charge)|(?:apple|google) pay(?= )|pa[dp](?= )
    (?:cable|electricite|telephone|telecommunications?|services publics)(?= */)
    (?:internet|online) banking(?! (?:fee|transfer|payment))|branch transaction|automated banking machine
    visa debit|purchase(?! interest)|refund|achat(?: par carte| interac)?|remboursement(?= *[-/])
    paiement (?:de )?facture(?: - acces ?d)?(?: internet| mobile)?|paiement (?:preautorise|internet|direct)(?: a)?
    retrait direct|depot direct|prelevement(?: automatique)?|paiement(?= */)
    www payment|www pmt|mb-bill payment|pc-bill payment|invoice(?= *#?\d)|facture(?= *#?\d)
  `)})(?![a-z])(?:[\\s:/-]+(?:\\d{4,}(?![\\w-])|(?=\\w*\\d{6})\\w+))?[\\s:/-]*`,
);

/** BMO's two-letter code, TD's reference before a transfer, and Scotiabank's mark for its app or site. */
export const CHANNEL_CODE = /^(?:\[[a-z]{2}\]|[a-z]{2}\d{3} (?=tfr)|(?:mb|pc)-(?!email|transfer|financ|master))\s*/;

export const E_TRANSFER = new RegExp(
  `(?:^|[^a-z])(?:${anyOf(String.raw`
    e-? ?transfers?|e-?tfr|e-?trf|etrnsfr|e-?mail (?:money )?(?:transfer|trfs?|tran)|vir(?:ement)?\.? (?:interac|envoye|recu)|e tfr|e-?mail tfr
  `)})(?![a-z])`,
);

/** RBC ends an e-transfer with a reference, which can be all letters but never holds an I or an O. */
export const RBC_REFERENCE =
  /^E-TRANSFER (?:(?:SENT|CANCEL|REQUEST FULFILLED).* ([A-HJ-NP-Z]{6})|(?:RECEIVED|- AUTODEPOSIT).* (CA[A-HJ-NP-Z]{6}))$/;

/** A bill payment to a credit card, whoever issued it, or Scotiabank's line for one on the card. */
export const CARD_BILL =
  /from - \*{3}|^(?!.*(?:visa deb|\bfee))(?=.*\b(?:payment|paiement|pmt|pymt|bpy|fund tr)\b).*\b(?:visa|master ?ca?r?d|m\/?c|amex|credit card)\b/;

/** The words around a person's name on an e-transfer. */
export const E_TRANSFER_WORDS = `
interac, e, transfer, transfers, etransfer, tfr, etfr, trf, trfs, etrnsfr, email, mail, money, send, sent, receive,
received, recvd, ad, autodeposit, auto, deposit, withdrawal, request, fulfilled, to, from, in, out, internet, online,
banking, mobile, debit, credit, memo, free, virement, vir, envoye, recu, de, mb, pc, depot, retrait, ref, epayment, epay, cancel, funds`;

/** Card processors that put their own mark before the shop's name. */
export const PROCESSOR =
  /^(?:(sq|squ|tst|paypal|pp|sp|py|pay|pt|in|ls|zettle|iz|ztl|sumup|clv|cko|fs|wpy|stripe|sqsp|msp|dnh|eb|bam|act|ic|2co|dri|paddle\.net|wl|pmt|nbx|vbs|lsp|mnr|cpi|ssp|spo|snp|tt|ms|at|tm|pos|gp|bt|sf|dd|wf|fsp|hlc|vesta|bkg|fh)\s?[*_]|(sq|sp|ls|tst|paypal)[ -](?=\S))\s*/i;

/** Company forms and banks' tags after a name. */
export const TRAILING_WORDS = `
inc, ltd, ltee, llc, corp, co, limited, enr, msp, bpy, fac, ins/ass, bpy/fac, msp/div, pay/pay, f, v, m, store, no, com, www`;

/** Words that begin many merchants' names, and so do not tell one from another. */
export const COMMON_LEAD =
  /^(?:(?:the|le|la|les|l|restaurants?|resto|cafe|boulangerie|patisserie|brasserie|depanneur|marche|pharmacie|clinique|boutique|garage|hotel|stationnement|centre|city|town|township|district|region|municipality|ville|municipalite|university|universite|college|association|government|gouvernement|ministry|canadian|canada|ontario|british|columbia|alberta|quebec|toronto|vancouver|montreal|international|national|payment|paiement|transfer|virement|online|internet|monthly|of|de|du|des|to|from|for|with) )+/;

/** Descriptions that say only how money moved, so that two of them need not be the same payee. */
export const NOBODY = `
e-Transfer, e-Transfer One-Time Contact, cheque withdrawal, cheque image deposit, td atm w/d, td atm dep, non-td atm w/d, depot mobile, retrait au ga, cheque, chq, check, deposit, depot, mobile deposit, mobile cheque deposit, atm deposit, abm deposit,
withdrawal, retrait, atm withdrawal, abm withdrawal, cash withdrawal, purchase, achat, pos purchase, refund,
bill payment, misc payment, direct deposit, debit memo, credit memo, wire transfer, paypal, invoice, facture`;
