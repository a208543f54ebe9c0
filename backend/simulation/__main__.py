import asyncio
import os
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
from dotenv import load_dotenv

from simulation.cluster import Cluster
from simulation.runner import Simulation
from tests.support.database import get_database_url

SERVER_LOG_PATH = Path(__file__).parents[1] / "var" / "simulation.log"


def run_simulation(
    order_count: Annotated[int, typer.Option(min=1)] = 1000,
    seed: Annotated[int, typer.Option(help="Fixes the scenarios and the fault schedule, not their interleaving.")] = 1,
    port: Annotated[int, typer.Option(help="The server's loopback port. Redis takes the next one.")] = 8230,
    database_prefix: Annotated[str, typer.Option(help="Starts the temporary database's name.")] = "lipat_simulation",
) -> None:
    """Drive orders through two workers while injecting faults. Exits with status 1 if an invariant is violated."""
    load_dotenv()
    SERVER_LOG_PATH.parent.mkdir(exist_ok=True)
    print(f"Server log: {SERVER_LOG_PATH}")
    with TemporaryDirectory() as directory:
        cluster = Cluster(Path(directory), get_database_url(f"{database_prefix}_{os.getpid()}"), port, seed)
        simulation = Simulation(cluster, seed)
        violations_by_invariant = asyncio.run(_find_violations(cluster, simulation, order_count))
    for name, count in sorted(simulation.statistics.items()):
        print(f"{count:>8,}  {name}")
    for invariant, violations in violations_by_invariant.items():
        print(f"{'FAILED' if violations else 'passed'}: {invariant}", *violations, sep="\n  ")
    if any(violations_by_invariant.values()):
        raise typer.Exit(1)


async def _find_violations(cluster: Cluster, simulation: Simulation, order_count: int) -> dict[str, list[str]]:
    with SERVER_LOG_PATH.open("wb") as server_log:
        async with cluster.run_services(server_log):
            await simulation.run_orders(order_count)
            return await simulation.check_invariants()


if __name__ == "__main__":
    cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)
    cli.command()(run_simulation)
    cli()
