"""Search that ignores case and accents."""

from sqlalchemy import (
    ColumnElement,
    ColumnExpressionArgument,
    SQLColumnExpression,
    String,
    bindparam,
    func,
    select,
)


def fold_text(expression: ColumnExpressionArgument[str]) -> ColumnElement[str]:
    return func.fold_text(expression, type_=String)


def build_search_condition(folded_text: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Match a `folded_text` that contains the words of the parameter `search`, in order."""
    # Escaped after folding, because unaccent maps other characters to LIKE's wildcards.
    escaped_search = func.regexp_replace(
        fold_text(bindparam("search", type_=String)), r"[\\%_]", r"\\\&", "g"
    )
    pattern = "%" + func.regexp_replace(escaped_search, r"\s+", "%", "g", type_=String) + "%"
    # As a subquery, the pattern is computed once instead of for each row.
    return folded_text.like(select(pattern).scalar_subquery())
