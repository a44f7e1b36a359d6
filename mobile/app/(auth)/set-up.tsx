export { SetUpScreen as default } from "@/components/auth/SetUpScreen";
