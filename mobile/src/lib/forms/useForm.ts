import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { refusalFrom, type FieldCodes } from "@repasse/domain";
import { useEffect, useRef, useState } from "react";
import { Keyboard, Platform, type TextInput } from "react-native";
import type { ZodError, ZodType } from "zod";
import { fieldText } from "@/i18n/errors";
import { useLeaving } from "@/stores/leaving";
import { isRefusal } from "@/lib/api/failures";
import { useWrite, type WriteOptions } from "./useWrite";

interface FormOptions<Values, Parsed, Result> extends WriteOptions<Result> {
  schema: ZodType<Parsed> | ((values: Values) => ZodType<Parsed>);
  /** May arrive late: the fields that the user has not touched follow it. */
  initial: Values;
  send(parsed: Parsed): Promise<Result>;
  askBeforeLeaving?: boolean;
  /** Off by default on a phone, where the return key is also how one puts the keyboard away. */
  sendOnReturn?: boolean;
}

type TextName<Values> = {
  [Name in keyof Values & string]: Values[Name] extends string ? Name : never;
}[keyof Values & string];

const isPassword = (name: string) => /password$/i.test(name);

/** For each field that is too long, the most characters that it takes. */
const limitsIn = (error?: ZodError): Record<string, number> =>
  Object.fromEntries(
    (error?.issues ?? []).flatMap((issue) =>
      issue.code === "too_big" ? [[issue.path.join("."), Number(issue.maximum)]] : [],
    ),
  );

/** A form that is checked by the schema that the server uses, with errors beside their fields. */
export function useForm<Values extends object, Parsed, Result>(
  options: FormOptions<Values, Parsed, Result>,
) {
  const { schema, initial, send, onDone, onFail, askBeforeLeaving = true } = options;
  const { sendOnReturn = Platform.OS === "web" } = options;
  type Name = keyof Values & string;

  const navigation = useNavigation();
  const [edits, setEdits] = useState<Partial<Values>>({});
  const [codes, setCodes] = useState<FieldCodes>({});
  const [limits, setLimits] = useState(limitsIn);
  /** A field that has been on screen and has left it is null here. */
  const inputs = useRef(new Map<string, TextInput | null>());
  const isSaved = useRef(false);
  const values: Values = { ...initial, ...edits };
  const changed = (Object.keys(edits) as Name[]).filter((name) => edits[name] !== initial[name]);
  const dirty = changed.length > 0;

  /** Whether every one of these errors has a field to stand beside. */
  function showErrors(fieldCodes: FieldCodes = {}) {
    setCodes(fieldCodes);
    const faulty = Object.keys(values).filter((name) => name in fieldCodes);
    inputs.current.get(faulty[0] ?? "")?.focus();
    return faulty.length > 0 && faulty.length === Object.keys(fieldCodes).length;
  }

  const write = useWrite(send, {
    onDone(result) {
      isSaved.current = true;
      onDone?.(result);
    },
    onFail: (error) =>
      onFail?.(error) === true ||
      (isRefusal(error, "invalid_fields") && showErrors(error.details.fieldCodes)),
  });

  async function run() {
    const parsed = (typeof schema === "function" ? schema(values) : schema).safeParse(values);
    write.clearError();
    setLimits(limitsIn(parsed.error));
    showErrors(parsed.success ? {} : refusalFrom(parsed.error).details.fieldCodes);
    if (!parsed.success) return;
    Keyboard.dismiss();
    await write.run(parsed.data);
  }

  function set<Field extends Name>(name: Field, value: Values[Field]) {
    isSaved.current = false;
    setEdits((before) => ({ ...before, [name]: value }));
    setCodes(({ [name as string]: _fixed, ...others }) => others);
    write.clearError();
  }

  function wouldBeLost(name: Name) {
    const value = edits[name];
    const isBlank = typeof value === "string" && value.trim() === "";
    return !isBlank && !isPassword(name) && inputs.current.get(name) !== null;
  }

  usePreventRemove(askBeforeLeaving && dirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    // Signing in on a later screen closes this one from above, and that needs no question.
    if (!isSaved.current && navigation.isFocused() && changed.some(wouldBeLost))
      useLeaving.setState({ leave });
    else leave();
  });

  // A screen lives on under the next one, and a password must not wait there for whoever comes back.
  useEffect(
    () =>
      navigation.addListener("blur", () =>
        setEdits((before) => {
          const others = Object.entries(before).filter(([name]) => !isPassword(name));
          return Object.fromEntries(others) as Partial<Values>;
        }),
      ),
    [navigation],
  );

  const errors = Object.fromEntries(
    Object.entries(codes).map(([name, code]) => [name, fieldText(code, limits[name])]),
  ) as Partial<Record<Name, string>>;

  /** The return key goes to the next field on screen, and ends the typing at the last one. */
  function advanceFrom(name: string) {
    const onScreen = Object.keys(values).filter((other) => inputs.current.get(other));
    const next = inputs.current.get(onScreen[onScreen.indexOf(name) + 1] ?? "");
    if (next) next.focus();
    else if (sendOnReturn) void run();
    else Keyboard.dismiss();
  }

  return {
    ...write,
    run,
    values,
    errors,
    /** Why each faulty field was refused. */
    codes,
    dirty,
    set,
    reset() {
      setEdits({});
      setCodes({});
      write.clearError();
    },
    /** The props of a TextField. */
    field: (name: TextName<Values>) => ({
      value: values[name] as string,
      error: errors[name],
      onChangeText: (text: string) => set(name, text as Values[typeof name]),
      onSubmitEditing: () => advanceFrom(name),
      ref: (input: TextInput | null) => void inputs.current.set(name, input),
    }),
  };
}
