import { createContext } from "react";

import type { Notebook } from "../database/Notebook";
import type { Services } from "../interfaces/Services";
import type { Course } from "../models/course";
import type { BackgroundServices } from "../services/backgroundServices";

export const ServicesContext = createContext<Services | null>(null);
export const NotebookContext = createContext<Notebook | null>(null);
export const CourseContext = createContext<Course | null>(null);
export const BackgroundServicesContext = createContext<BackgroundServices | null>(null);
