import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { fetchWeather, selectIsOnline, selectUser, selectWeather, useAppDispatch, useAppSelector } from "../store";
import { useToday } from "./useToday";

/** Asks for the weather whenever the screen comes into view. It is undefined at first and null when unavailable. */
export const useDayAndWeather = () => {
  const dispatch = useAppDispatch();
  const day = useToday();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const lat = useAppSelector((state) => selectUser(state)?.lat ?? null);
  const city = useAppSelector((state) => selectUser(state)?.city);
  const weather = useAppSelector(selectWeather);

  useEffect(() => {
    if (isFocused) void dispatch(fetchWeather());
  }, [dispatch, isFocused, isOnline, day, city, lat]);

  return { day, lat, weather };
};
