"""The page behind an invite link. It looks up no room, so it cannot be used to test codes."""

import re

from flask import Blueprint, Response, render_template, request

from halka.config import get_settings
from halka.rooms.rules import CODE_PATTERN, normalize_code

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    # The URL holds the room code, which the stores must not receive.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

TEXTS = {
    "tr": {
        "title": "Bir halkaya davetlisiniz",
        "summary": "Hatmi, Cevşen’i ya da zikri birlikte tamamlayalım. Hesap açmanız gerekmez.",
        "code_label": "Oda kodu",
        "open_app": "Halka’da aç",
        "install_title": "Halka yüklü değil mi?",
        "install_steps": "Yükledikten sonra bu bağlantıyı yeniden açın ya da Odalar sekmesinde "
        "Katıl’a dokunup kodu yazın.",
        "privacy": "Reklam yok, takip yok.",
        "invalid_title": "Bu bağlantı eksik görünüyor",
        "invalid_summary": "Oda kodu 6 karakterden oluşur. Sizi davet eden kişiden bağlantıyı "
        "yeniden isteyin.",
    },
    "en": {
        "title": "You are invited to a circle",
        "summary": "Complete a hatim, a Cevşen or a zikir together. You need no account.",
        "code_label": "Room code",
        "open_app": "Open in Halka",
        "install_title": "Don’t have Halka yet?",
        "install_steps": "Install it, then open this link again, or tap Join in the Rooms tab "
        "and type the code.",
        "privacy": "No ads, no tracking.",
        "invalid_title": "This link looks incomplete",
        "invalid_summary": "A room code has 6 characters. Ask the person who invited you to send "
        "the link again.",
    },
}
DEFAULT_LANGUAGE = "tr"

blueprint = Blueprint("invites", __name__)


def select_language() -> str:
    """Return the first supported language in order of preference, ignoring the region."""
    languages = [tag.lower().partition("-")[0] for tag in request.accept_languages.values()]
    fallback = "en" if languages and languages != ["*"] else DEFAULT_LANGUAGE
    return next((language for language in languages if language in TEXTS), fallback)


@blueprint.get("/join/", defaults={"text": ""})
@blueprint.get("/join/<text>", strict_slashes=False)
def show_invite(text: str) -> Response:
    # Chat apps can take a sentence's closing punctuation into the link.
    code = normalize_code(text.rstrip(".,;!)"))
    is_valid = re.fullmatch(CODE_PATTERN, code) is not None
    language = select_language()
    page = render_template(
        "invite.html",
        language=language,
        texts=TEXTS[language],
        code=code if is_valid else None,
        settings=get_settings(),
    )
    response = Response(page, status=200 if is_valid else 404, headers=SECURITY_HEADERS)
    response.vary.add("Accept-Language")
    return response
