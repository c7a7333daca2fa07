import { useSearchParams } from "react-router";

/** A list's filter, kept in the address so that Back and a shared link keep it. */
export function useFilter(name: string, fallback = "") {
  const [params, setParams] = useSearchParams();
  const set = (value: string | null) => {
    const next = new URLSearchParams(params);
    if (value && value !== fallback) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true });
  };
  return [params.get(name) ?? fallback, set] as const;
}
