import type { NameTable } from "./table";

export const VEHICLE: NameTable = {
  "vehicle-fuel": `
Petro-Canada|petrocan|petro pass, Esso|imperial oil|circle k esso|couche tard esso|7 eleven esso, Shell, Ultramar, Husky, Chevron|chv,
~Irving|irving oil|irving station|irving mainway|circle k irving|circle k irvi|irving circle k|irving big stop, Mobil, Exxon|exxonmobil,
~Pioneer|pioneer stn|pioneer station|pioneer energy, Fas Gas, Race Trac, Centex, Domo, Canco, Super Save Gas, Tempo Gas, Mohawk Gas,
MacEwen, Stinson, Mr. Gas, Drummond's Gas, Sunoco, Olco, Crevier, Harnois, ~Sonic, Eko, Pétro-T, Pétroles, Filgo, Super Gaz,
Wilsons Gas, North Atlantic Petroleum, Gas King, Hughes Petroleum, UFA, Flying J, Texaco, ARCO, Citgo, Valero, ~BP, ~Gulf,
~Speedway, Gale's Gas, Global Fuels, Costco Gas|costco essence|costco fuel|costco gaz,
Canadian Tire Gas|cdn tire gas|ct gas|cdn tire essence|canadian tire essence, Co-op Gas|coop gas|coop cardlock`,
  "vehicle-charging": `
Tesla Supercharger, ChargePoint, ~FLO|flo services|flo ev|flo charging, AddÉnergie, Circuit électrique|electric circuit,
Electrify Canada, Ivy Charging, SWTCH, BC Hydro EV, ChargeLab, ChargeHub, Shell Recharge, Hypercharge, Blink Charging, EVgo`,
  "vehicle-parking": `
Impark|imperial parking, Green P|toronto parking|tpa, Precise ParkLink|parklink, ~Indigo Park|indigo park|park indigo|indigo neo|parc indigo,
PayByPhone|pay by phone, HonkMobile|honk, EasyPark, Diamond Parking, Advanced Parking|adv parking, ParkPlus|calgary parking|calgparkauth, Robbins Parking, WestPark, Vinci Park,
Target Park, Unit Park, Park'N Fly, Park2Go, ParkMobile, SpotHero, Parkopedia, Parkedin, HotSpot Parking, hangTag, EPark,
Agence de mobilité durable|agence de mobilite|p service mobile, Clicknpark, Copilote, Passport Parking, Go Park, Skypark, Jetset Parking`,
  "vehicle-repairs": `
Mr. Lube|m lube, Jiffy Lube, Great Canadian Oil, Oil Changers, Pro Oil Change, Valvoline, Pennzoil, Lube City, Midas, Meineke,
Speedy Auto, Speedy Glass, Kal Tire, OK Tire|ok pneus, Fountain Tire, Active Green + Ross|active green, Tirecraft, Integra Tire,
Goodyear, Firestone, Point S, Unipneu, Touchette, Blackcircles, Monsieur Muffler|m muffler, Minute Muffler, Mister Transmission,
NAPA, PartSource, Lordco, Bumper to Bumper, Carquest, Auto Value, Uni-Select, RockAuto, AutoZone, Autopro, CARSTAR, Fix Auto,
Maaco, Boyd Autobody, Craftsman Collision, CSN Collision, Lebeau Vitres, Duro Vitres, VitroPlus, Apple Auto Glass, NOVUS Glass,
Crystal Glass, Krown, Rust Check, Antirouille, Ziebart, Mint Smartwash, Bubbles Car, Autolube, Costco Tire`,
  "vehicle-insurance": `ICBC|insurance corporation of b|ins corp of bc, Autopac|manitoba public ins|mpi, SGI, Autoplan, CAA Insurance`,
  "vehicle-licence": `SAAQ|societe de lassurance auto, ServiceOntario|mto rus|mto tsd|mto e|~mto, Access Nova Scotia, Motor Vehicle Registration, DriveTest`,
  vehicle: `
407 ETR|etr 407|highway 407, CAA, BCAA, ~AMA|alberta motor, A25|pont a25, A30 Express|autoroute 30, MACPASS|halifax harbour bridge,
Confederation Bridge|strait crossing, Cobequid Pass, E-ZPass, Peace Bridge, Ambassador Bridge, Blue Water Bridge, TReO`,
};
