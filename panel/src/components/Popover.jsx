import { createContext, use, useId, useState } from "react";
import { flushSync } from "react-dom";
import { IoCheckmark } from "react-icons/io5";

import { joinClassNames } from "./classNames.js";
import styles from "./Popover.module.css";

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

/**
 * A native popover anchored to the button that `renderTrigger(triggerProps)` returns. The browser handles Escape,
 * outside clicks and focus order. `children` mount on opening, so a form in it starts from current values.
 */
export function Popover({ renderTrigger, isStartAligned, className, children }) {
  const id = useId();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => document.getElementById(id).hidePopover();

  function handleBeforeToggle(event) {
    // Rendering before the popover shows lets the browser position it by its real size.
    if (event.target.id === id && event.newState === "open") flushSync(() => setIsOpen(true));
  }

  function handleToggle(event) {
    if (event.target.id !== id) return;
    setIsOpen(event.newState === "open");
    if (event.newState === "open") event.target.querySelector("button")?.focus();
  }

  return (
    <>
      {renderTrigger({ type: "button", popoverTarget: id })}
      <div
        id={id}
        popover="auto"
        className={joinClassNames(styles.popover, isStartAligned && styles.startAligned, className)}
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
