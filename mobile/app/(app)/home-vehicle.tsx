export { HomeVehicleScreen as default } from "@/components/home-vehicle/HomeVehicleScreen";
