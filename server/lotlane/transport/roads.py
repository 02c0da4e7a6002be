"""Estimates road distances over a graph of towns, main roads and ferries."""

from array import array
from collections import defaultdict
from functools import cache, lru_cache
from math import asin, cos, dist, inf, radians, sin
from typing import NamedTuple

import networkx

from lotlane.transport.centroids import read_bundled_table
from lotlane.transport.postcodes import Position

EARTH_RADIUS_KM = 6371.0
# Ratios of road length to great-circle distance.
MAIN_ROAD_FACTOR = 1.13
MOUNTAIN_FACTOR = 1.15
LOCAL_ROAD_FACTOR = 1.38
# A position joins the graph at every node up to this far beyond its nearest node.
ACCESS_MARGIN_KM = 100
MAX_DIRECT_DISTANCE_KM = 200
# The path search weighs a ferry as its length times the factor, plus the boarding cost.
FERRY_COST_FACTOR = 4.0
FERRY_BOARDING_COST_KM = 50
ACCESS_CACHE_SIZE = 20_000
# An upper bound for a cell of one degree of latitude and longitude.
CELL_DIAGONAL_KM = 158

# Earth-centred coordinates in km, between which `math.dist` gives the chord length.
Vector = tuple[float, float, float]


class Route(NamedTuple):
    distance_km: int
    has_ferry: bool


class PathTable(NamedTuple):
    """The cheapest paths from one node, by target node. Cost minus ferry penalty is the distance."""

    costs_km: "array[float]"
    ferry_penalties_km: "array[float]"


def convert_to_vector(latitude: float, longitude: float) -> Vector:
    axis_distance_km = EARTH_RADIUS_KM * cos(radians(latitude))
    return (
        axis_distance_km * cos(radians(longitude)),
        axis_distance_km * sin(radians(longitude)),
        EARTH_RADIUS_KM * sin(radians(latitude)),
    )


def calculate_great_circle_km(first: Vector, second: Vector) -> float:
    return 2 * EARTH_RADIUS_KM * asin(dist(first, second) / (2 * EARTH_RADIUS_KM))


def build_graph(nodes: list[dict[str, str]], vectors: list[Vector]) -> "networkx.Graph[int]":
    index_by_name = {node["name"]: index for index, node in enumerate(nodes)}
    graph: networkx.Graph[int] = networkx.empty_graph(len(nodes))
    for edge in read_bundled_table("road_edges.csv"):
        start, end = index_by_name[edge["from_name"]], index_by_name[edge["to_name"]]
        length_km = calculate_great_circle_km(vectors[start], vectors[end])
        if edge["is_ferry"] == "true":
            cost_km = length_km * FERRY_COST_FACTOR + FERRY_BOARDING_COST_KM
            graph.add_edge(start, end, weight=cost_km, ferry_penalty_km=cost_km - length_km)
        else:
            is_mountain = "true" in (nodes[start]["is_mountain"], nodes[end]["is_mountain"])
            cost_km = length_km * MAIN_ROAD_FACTOR * (MOUNTAIN_FACTOR if is_mountain else 1)
            graph.add_edge(start, end, weight=cost_km, ferry_penalty_km=0.0)
    return graph


def calculate_path_table(graph: "networkx.Graph[int]", source: int) -> PathTable:
    predecessors, costs_km = networkx.dijkstra_predecessor_and_distance(graph, source)
    table = PathTable(array("d", [inf]) * len(graph), array("d", [0.0]) * len(graph))
    # In order of cost, so that a node's predecessor is complete before it.
    for node in sorted(costs_km, key=costs_km.__getitem__):
        table.costs_km[node] = costs_km[node]
        if node != source:
            previous = predecessors[node][0]
            penalty_km = graph.get_edge_data(previous, node)["ferry_penalty_km"]
            table.ferry_penalties_km[node] = table.ferry_penalties_km[previous] + penalty_km
    return table


class RoadNetwork:
    """Computes the paths between all nodes once, so that no request runs a path search."""

    def __init__(self) -> None:
        nodes = read_bundled_table("road_nodes.csv")
        self._vectors = [
            convert_to_vector(float(node["latitude"]), float(node["longitude"])) for node in nodes
        ]
        self._nodes_by_landmass: dict[str, list[int]] = defaultdict(list)
        for index, node in enumerate(nodes):
            self._nodes_by_landmass[node["landmass"]].append(index)
        graph = build_graph(nodes, self._vectors)
        self._path_tables = [calculate_path_table(graph, source) for source in graph]
        self._get_cell_nodes = cache(self._find_cell_nodes)
        self._get_access_roads = lru_cache(ACCESS_CACHE_SIZE)(self._find_access_roads)

    def estimate_route(self, origin: Position, destination: Position) -> Route:
        cost_km, ferry_penalty_km = self._calculate_direct_cost_km(origin, destination), 0.0
        exit_roads = self._get_access_roads(destination)
        for entry_node, entry_km in self._get_access_roads(origin):
            costs_km, ferry_penalties_km = self._path_tables[entry_node]
            for exit_node, exit_km in exit_roads:
                path_cost_km = entry_km + costs_km[exit_node] + exit_km
                if path_cost_km < cost_km:
                    cost_km, ferry_penalty_km = path_cost_km, ferry_penalties_km[exit_node]
        return Route(round(cost_km - ferry_penalty_km), has_ferry=ferry_penalty_km > 0)

    def _calculate_direct_cost_km(self, origin: Position, destination: Position) -> float:
        distance_km = calculate_great_circle_km(
            convert_to_vector(origin.latitude, origin.longitude),
            convert_to_vector(destination.latitude, destination.longitude),
        )
        is_direct = origin.landmass == destination.landmass and distance_km <= MAX_DIRECT_DISTANCE_KM
        return distance_km * LOCAL_ROAD_FACTOR if is_direct else inf

    def _find_nodes_near(
        self, position: Position, margin_km: float, nodes: list[int]
    ) -> list[tuple[float, int]]:
        """Return the chord length to each node up to `margin_km` beyond the nearest, nearest first."""
        vector = convert_to_vector(position.latitude, position.longitude)
        chords = sorted([(dist(vector, self._vectors[node]), node) for node in nodes])
        max_chord_km = chords[0][0] + margin_km
        return [chord for chord in chords if chord[0] <= max_chord_km]

    def _find_cell_nodes(self, centre: Position) -> list[int]:
        """Return every node at which a position in the one-degree cell around `centre` can join the graph."""
        margin_km = ACCESS_MARGIN_KM + CELL_DIAGONAL_KM
        chords = self._find_nodes_near(centre, margin_km, self._nodes_by_landmass[centre.landmass])
        return [node for _, node in chords]

    def _find_access_roads(self, position: Position) -> list[tuple[int, float]]:
        """Return the nodes at which `position` joins the graph, each with its road distance in km."""
        centre = Position(round(position.latitude), round(position.longitude), position.landmass)
        roads: list[tuple[int, float]] = []
        for chord_km, node in self._find_nodes_near(position, ACCESS_MARGIN_KM, self._get_cell_nodes(centre)):
            # Up to 300 km, a chord is less than 0.01% shorter than the great circle.
            road_km = chord_km * LOCAL_ROAD_FACTOR
            costs_km = self._path_tables[node].costs_km
            for nearer_node, nearer_km in roads:
                if nearer_km + costs_km[nearer_node] <= road_km:
                    # The detour through a nearer node is cheaper, so no path uses this road.
                    break
            else:
                roads.append((node, road_km))
        return roads
