import { autoUpdate, computePosition, flip, offset, shift } from "@floating-ui/dom";
import { createContext, use, useId, useLayoutEffect, useRef, useState } from "react";
import { flushSync } from "react-dom";
import { IoCheckmark } from "react-icons/io5";

import { joinClassNames } from "./classNames.js";
import styles from "./Popover.module.css";

const GAP_PX = 6;
const POSITION_MIDDLEWARE = [offset(GAP_PX), flip(), shift({ padding: GAP_PX })];

const PopoverContext = createContext(null);

/** Returns `{close}` of the enclosing popover. */
export function usePopover() {
  return use(PopoverContext);
}

function moveFocusWithArrows(event) {
  const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
  const buttons = [...event.currentTarget.querySelectorAll("button")];
  if (!step || !buttons.includes(event.target)) return;
  event.preventDefault();
  buttons.at((buttons.indexOf(event.target) + step) % buttons.length).focus();
}

/** Keeps `popover` beside `trigger` until the returned function is called. Older browsers lack CSS anchors. */
function anchorPopover(trigger, popover, placement) {
  return autoUpdate(trigger, popover, async () => {
    const { x, y } = await computePosition(trigger, popover, {
      placement,
      strategy: "fixed",
      middleware: POSITION_MIDDLEWARE,
    });
    Object.assign(popover.style, { left: `${x}px`, top: `${y}px` });
  });
}

/**
 * A native popover anchored to the button that `renderTrigger(triggerProps)` returns. The browser handles Escape,
 * outside clicks and focus order. `children` mount on opening, so a form in it starts from current values.
 */
export function Popover({ renderTrigger, placement = "bottom-end", className, children }) {
  const id = useId();
  const [isOpen, setIsOpen] = useState(false);
  const triggerRef = useRef(null);
  const popoverRef = useRef(null);
  const close = () => document.getElementById(id).hidePopover();

  useLayoutEffect(
    () => (isOpen ? anchorPopover(triggerRef.current, popoverRef.current, placement) : undefined),
    [isOpen, placement],
  );

  function handleBeforeToggle(event) {
    // Rendering before the popover shows keeps an empty frame from flashing.
    if (event.target.id === id && event.newState === "open") flushSync(() => setIsOpen(true));
  }

  function handleToggle(event) {
    if (event.target.id !== id) return;
    setIsOpen(event.newState === "open");
    if (event.newState === "open") event.target.querySelector("button")?.focus();
  }

  return (
    <>
      {renderTrigger({ ref: triggerRef, type: "button", popoverTarget: id })}
      <div
        ref={popoverRef}
        id={id}
        popover="auto"
        className={joinClassNames(styles.popover, className)}
        onBeforeToggle={handleBeforeToggle}
        onToggle={handleToggle}
        onKeyDown={moveFocusWithArrows}
      >
        {isOpen && <PopoverContext value={{ close }}>{children}</PopoverContext>}
      </div>
    </>
  );
}

export function MenuItem({ label, description, icon: Icon, isSelected, isDanger, onClick }) {
  const { close } = usePopover();

  function selectItem() {
    close();
    onClick();
  }

  return (
    <button
      type="button"
      className={joinClassNames(styles.item, isDanger && styles.danger)}
      aria-current={isSelected || undefined}
      onClick={selectItem}
    >
      {Icon && <Icon size={18} aria-hidden />}
      <span>
        {label}
        {description && <small>{description}</small>}
      </span>
      {isSelected && <IoCheckmark size={16} aria-hidden />}
    </button>
  );
}

export function MenuHeading({ children }) {
  return <p className={styles.heading}>{children}</p>;
}
