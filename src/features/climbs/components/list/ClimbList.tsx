import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";

import { ClimbRow, type ClimbRowHandlers } from "./ClimbRow";
import { MonthHeading } from "./MonthHeading";
import { createClimbListItems, type ClimbListItem } from "../../climbListItems";
import { createClimbSearch } from "../../climbSearch";
import type { ClimbOverview } from "../../types";

interface SeparatorProps {
  leadingItem: ClimbListItem;
  trailingItem: ClimbListItem;
}

function RowSeparator({ leadingItem, trailingItem }: SeparatorProps): ReactNode {
  const isBetweenClimbs = leadingItem.type === "climb" && trailingItem.type === "climb";
  return isBetweenClimbs && <View className="mx-4 h-px bg-border" />;
}

interface ClimbListProps extends ClimbRowHandlers {
  overviews: readonly ClimbOverview[];
  /** Scrolls with the list, and is hidden during a search. */
  header: ReactNode;
}

export function ClimbList({ overviews, header, ...rowHandlers }: ClimbListProps): ReactNode {
  const listRef = useRef<FlashListRef<ClimbListItem>>(null);
  const [query, setQuery] = useState("");
  const searchClimbs = useMemo(() => createClimbSearch(overviews), [overviews]);
  const items = useMemo(() => createClimbListItems(searchClimbs(query)), [searchClimbs, query]);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop();
  }

  return (
    <>
      <TextField
        label="Search climbs"
        placeholder="Search climbs"
        isLabelHidden
        icon="search"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={changeQuery}
        className="px-4 pb-1"
        inputClassName="font-sans"
        trailing={
          query !== "" && (
            <IconButton
              icon="x"
              label="Clear search"
              color="muted"
              className="-mr-3"
              onPress={() => changeQuery("")}
            />
          )
        }
      />
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) =>
          item.type === "month" ? (
            <MonthHeading overview={item.overview} />
          ) : (
            <ClimbRow overview={item.overview} {...rowHandlers} />
          )
        }
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={query === "" ? <View className="px-4 pt-2">{header}</View> : null}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No climbs found"
            message={`No name matches “${query.trim()}”. Check the spelling, or try fewer words.`}
          />
        }
        // The default keeps the visible rows in position, which hides a new climb above them.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
