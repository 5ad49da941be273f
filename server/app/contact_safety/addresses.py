"""Rules for e-mail addresses, links and social accounts in normalized text.

An unbounded repetition either ends its pattern or starts only at the start of a word, so each
character is scanned a constant number of times.
"""

import re
from functools import partial

compile_rule = partial(re.compile, flags=re.IGNORECASE | re.MULTILINE)

COMMON_SUFFIX = "(?:com|net|org|edu|gov)"
GENERIC_SUFFIX = (
    "(?:info|biz|app|dev|xyz|link|page|site|website|online|blog|bio|shop|store|studio|salon"
    "|beauty|makeup|art|club|email)"
)
# Country codes, without those that are also English words or units (it, to, so, ml, pm).
COUNTRY_SUFFIX = (
    "(?:a[eiru]|b[dgr]|c[ahlnoz]|d[ek]|e[cegsu]|f[imr]|g[eghlr]|h[kru]|i[elor]|jp|k[erz]|l[iktuvy]"
    "|m[aex]|n[glpz]|p[ehklt]|qa|r[osu]|s[aeghik]|t[hkrvw]|u[aksy]|v[en]|ws|za)"
)
SUFFIX_END = r"(?![a-zà-ÿ\d'’])"
# After a missing space, a capitalized word starts a sentence: "thanks.Shop around".
NOT_CAPITALIZED = r"(?!(?-i:[A-Z][a-z]))"
DOMAIN_LABELS = r"(?<![\w-])(?:[\w-]++\.){1,4}"
# The rest of a link, without the punctuation of the sentence around it.
LINK_TAIL = r"(?:\S*[\w/])?"

LOCAL_PART = r"(?<![\w.%+'-])[\w.%+'-]++"
SPELLED_AT = r"(?: ?@ ?| at | ?[(\[{]at[)\]}] ?)"
SPELLED_DOT = r"(?:[ _-](?:dot|punto|punkt)[ _-]| ?[(\[{](?:dot|\.)[)\]}] ?| \. ?)"
MAIL_PROVIDER = "(?:g ?mail|yahoo|hotmail|outlook|icloud|proton(?:mail)?|aol|gmx)"

PLATFORM = (
    r"\b(?:insta(?:gram)?|ig|tik ?tok|snap(?:chat)?|facebook|fb|youtube|pinterest|twitter"
    r"|whats ?app|telegram|wechat|discord|skype|venmo|paypal|cash ?app)\b"
)
USERNAME = r"[a-z][\w.]{2,30}"
# Contains an underscore or a digit, which an ordinary word does not.
DISTINCT_USERNAME = r"[a-z][a-z.]{1,30}[_\d][\w.]{0,30}"
FINAL_USERNAME = r"[a-z][\w.]{5,30}$"

# "jane@example.com"
EMAIL_ADDRESS = compile_rule(rf"(?:{LOCAL_PART}|[^\s/@])@[\w-]++(?:\.++[\w-]++)+")
# "jane at example.com", "jane [at] example [dot] org"
SPELLED_EMAIL_ADDRESS = compile_rule(
    rf"{LOCAL_PART}{SPELLED_AT}[\w-]++(?:\.|{SPELLED_DOT}){COMMON_SUFFIX}{SUFFIX_END}"
)
# "jane@gmail", "jane at yahoo"
PROVIDER_ADDRESS = compile_rule(rf"{LOCAL_PART}{SPELLED_AT}{MAIL_PROVIDER}\b")

# "https://example.com", "www.example", "www example com"; not "awww.So pretty"
PREFIXED_LINK = compile_rule(rf"(?:[a-z]{{1,10}}://|(?<![aw])www\.|\bwww )(?=\S){LINK_TAIL}")
# "example.com", "janedoe.studio"
BARE_DOMAIN = compile_rule(
    rf"{DOMAIN_LABELS}(?:{COMMON_SUFFIX}|{NOT_CAPITALIZED}(?:{GENERIC_SUFFIX}|{COUNTRY_SUFFIX}))"
    rf"{SUFFIX_END}(?:/{LINK_TAIL})?"
)
# "youtu.be/abc"; not "1.7 fl.oz/50 ml" or "done.and/or"
DOMAIN_WITH_PATH = compile_rule(
    rf"{DOMAIN_LABELS}(?!oz|ml|[ap]m|and)(?-i:[a-z]{{2,12}})/(?=\w){LINK_TAIL}"
)
# "example dot com", "example . com", "example. com"; not "a dot in the corner"
SPELLED_DOMAIN = compile_rule(
    rf"(?<![^\W_])[^\W_]++(?:{SPELLED_DOT}(?:{COMMON_SUFFIX}|co|io)|\. (?-i:com)){SUFFIX_END}"
)

# "@jane_doe"; not "@5pm" or "@home"
SOCIAL_HANDLE = compile_rule(r"(?<![\w@])@(?!(?:home|work|noon|night)\b)_{0,3}[a-z][\w.-]+\w")
# "insta jane_doe", "my snap is janedoe", "tiktok: janedoe"
NAMED_ACCOUNT = compile_rule(
    rf"{PLATFORM}(?: (?:handle|name|username|id))?"
    rf"(?:(?: is|[:,]| -)? {{1,3}}{DISTINCT_USERNAME}|(?: is |: ?){FINAL_USERNAME})"
)
# "find me on tiktok, janedoe"
ACCOUNT_INVITATION = compile_rule(
    rf"\b(?:find|follow|add|dm|message|text|pay) me on {PLATFORM}(?:[,:]| as| at| under) {USERNAME}"
)

EMAIL_RULES = (EMAIL_ADDRESS, SPELLED_EMAIL_ADDRESS, PROVIDER_ADDRESS)
LINK_RULES = (PREFIXED_LINK, BARE_DOMAIN, DOMAIN_WITH_PATH, SPELLED_DOMAIN)
ACCOUNT_RULES = (SOCIAL_HANDLE, NAMED_ACCOUNT, ACCOUNT_INVITATION)
