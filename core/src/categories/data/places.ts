/** Province, state and country codes, as they end a card's description. */
export const REGION_CODES = `
ab, bc, mb, nb, nl, nf, ns, nt, nu, on, pe, qc, pq, sk, yt, ont, que, ca, can, us, usa, gb, gbr, irl, nld, lux, aus,
ny, wa, tx, fl, il, nj, nv, az, ut, ga, nc, va`;

export const CITIES = `
abbotsford, airdrie, ajax, aldergrove, alma, amherst, ancaster, anjou, antigonish, aurora, banff, barrie, bathurst,
beaconsfield, bedford, belleville, beloeil, blainville, boisbriand, bolton, boucherville, bowmanville, bracebridge,
brampton, brandon, brantford, bridgewater, brockville, bromont, brossard, burlington, burnaby, caledon, calgary,
cambridge, campbell river, camrose, candiac, canmore, chambly, charlottetown, chateauguay, chatham, chicoutimi,
chilliwack, cobourg, cochrane, collingwood, concord, coquitlam, corner brook, cornwall, cote saint luc, courtenay,
cranbrook, dartmouth, delta, dieppe, dollard des ormeaux, dorval, downsview, drummondville, duncan, dundas,
east york, edmonton, edmundston, estevan, etobicoke, fort mcmurray, fort st john, fredericton, gander, gatineau,
georgetown, gloucester, granby, grande prairie, grimsby, guelph, halifax, hamilton, huntsville, iqaluit, jasper,
joliette, jonquiere, kamloops, kanata, kelowna, kenora, kingston, kirkland, kitchener, lachine, langford, langley,
lasalle, laval, leduc, lethbridge, levis, lloydminster, london, longueuil, lower sackville, magog, maple ridge,
markham, mascouche, medicine hat, milton, mirabel, miramichi, mississauga, moncton, mont royal, mont tremblant,
montreal, moose jaw, mount pearl, nanaimo, nelson, nepean, new glasgow, new westminster, new westminst, newmarket,
niagara falls, north bay, north vancouver, north vancouv, north york, oakville, okotoks, orangeville, orillia,
orleans, oshawa, ottawa, outremont, owen sound, penticton, peterborough, pickering, pierrefonds, pointe claire,
port coquitlam, port coquitla, port moody, prince albert, prince george, quebec, red deer, regina, repentigny,
richmond, richmond hill, rimouski, rocky view, rouyn noranda, saanich, saguenay, saint bruno, saint eustache,
saint hubert, saint hyacinthe, saint jerome, saint john, saint lambert, saint laurent, saint leonard, sainte foy,
sarnia, saskatoon, sault ste marie, scarborough, sept iles, shawinigan, sherbrooke, sherwood park, spruce grove,
squamish, st albert, st catharines, st eustache, st hubert, st hyacinthe, st jerome, st johns, st laurent,
st leonard, st thomas, ste foy, steinbach, stoney creek, stouffville, stratford, sudbury, summerside, surrey,
swift current, sydney, terrebonne, thornhill, thunder bay, timmins, toronto, trois rivieres, trois riviere, truro,
val dor, vancouver, vaudreuil, vaughan, verdun, vernon, victoria, victoriaville, waterloo, welland, west kelowna,
west vancouver, west vancouve, westmount, whistler, whitby, white rock, whitehorse, willowdale, windsor, winnipeg,
woodbridge, woodstock, yarmouth, yellowknife, york, yorkton,
amsterdam, dublin, los angeles, mountain view, new york, san francisco, san jose, seattle, stockholm`;
