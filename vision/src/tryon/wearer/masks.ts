export * from "../../image/area";
