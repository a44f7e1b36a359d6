export { TripScreen as default } from "@/components/home-vehicle/TripScreen";
