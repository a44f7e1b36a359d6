import { z } from "zod";

// zod would compile its checks with eval, which the web app's content security policy forbids. Set before any schema.
z.config({ jitless: true });
