import {Dimensions} from 'react-native';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

function scaleRule(rule: CSSRule | undefined, scale: number) {
  if (!(rule instanceof CSSStyleRule)) {
    return;
  }
  for (const property of SCALED_PROPERTIES) {
    const value = rule.style.getPropertyValue(property);
    if (value.endsWith('px')) {
      rule.style.setProperty(property, `${parseFloat(value) * scale}px`);
    }
  }
}

/** Emulates the system's text size: reports it as `fontScale`, and multiplies the sizes in every style sheet. */
export function emulateTextScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({...getDimensions(name), fontScale});
  // A resize passes new dimensions to the listeners, of which this is the first.
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = fontScale;
  });

  for (const styleSheet of document.styleSheets) {
    Array.from(styleSheet.cssRules).forEach(rule => scaleRule(rule, fontScale));
  }
  const insertRule = CSSStyleSheet.prototype.insertRule;
  CSSStyleSheet.prototype.insertRule = function insertScaledRule(rule, index) {
    const insertedIndex = insertRule.call(this, rule, index);
    scaleRule(this.cssRules[insertedIndex], fontScale);
    return insertedIndex;
  };
}
