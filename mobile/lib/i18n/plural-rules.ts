// Hermes has no Intl.PluralRules, without which i18next would give French the plurals of English.
import "intl-pluralrules";
